import type { BoardPaper } from '../../fixtures/boardPaper';
import { HALDEN, TITLES } from '../cast';

const company = HALDEN.companyName;

export const chiefExecutiveReport: BoardPaper = {
  company,
  title: TITLES.chiefExecutiveReport,
  purpose: 'For discussion · Chief Executive',
  pages: [
    [
      { heading: 'Overview' },
      'Trading has been ahead of plan since the Board last met. The two new container services settled in faster than we expected, and Skerry Basin shipped its first turbine foundations three weeks early. We now expect operating profit of £38.7m for the year.',
      'That success is straining the container terminal. Eleven ships waited more than four hours for a berth last quarter, against three a year ago, and two customers have raised it with me directly.',
      {
        table: [
          'Measure | Target | Actual',
          'Lost-time injuries per million hours | 2.0 | 1.6',
          'Crane moves per hour | 28.0 | 28.9',
          'Lorry turnaround, minutes | 35 | 41',
          'Ships berthed on arrival | 95% | 91%',
        ],
      },
    ],
    [
      { heading: 'Safety' },
      'There was one serious near miss. A straddle carrier entered a lane in which a fitter was working, and stopped four metres short. Nobody was hurt. The investigation found that the lane had been closed on paper but not in the control system, and the two are now linked.',
      { heading: 'Customers' },
      'The ferry operator has opened talks on renewing its berth agreement two years early, in return for a larger ramp. The chart shows this year’s forecast revenue in millions of pounds.',
      {
        chart: {
          Containers: 88.2,
          'Bulk cargo': 41.5,
          'Ferries and cruise': 29.7,
          'Property and other': 23.5,
          'Offshore energy': 18.9,
        },
      },
    ],
    [
      { heading: 'People and community' },
      'Three quarters of colleagues answered the staff survey. Pride in the port remains high, but shift workers rate communication poorly, and each director will now join one night shift a quarter. Noise complaints from Ferry Road have halved since the reversing alarms were replaced.',
      { heading: 'Priorities for the next quarter' },
      {
        points: [
          'Obtain the marine licence for North Quay.',
          'Bring lorry turnaround back under 35 minutes with the new booking system.',
          'Agree heads of terms with the ferry operator.',
          'Rehearse recovery of the terminal system from its backups.',
        ],
      },
    ],
  ],
};

export const quayCase: BoardPaper = {
  company,
  title: TITLES.quayCase,
  purpose: 'For decision · Chief Executive',
  pages: [
    [
      { heading: 'The proposal' },
      'The Board is asked to invest £86m over three years to rebuild North Quay as a deep-water container berth. The berth would be 380 metres long, take ships of twice the size that the port handles today, and add capacity for 310,000 units a year.',
      { heading: 'Why now' },
      'The existing terminal will be full within two years. Our largest customer is replacing its fleet with ships that cannot enter the lock, and has said that it will move its service if no deeper berth is in prospect when its contract ends.',
    ],
    [
      { heading: 'Options considered' },
      {
        table: [
          'Option | Cost | Return | Value',
          'Repair the existing quay | £14m | 6.1% | -£2m',
          'Extend the present terminal | £47m | 9.4% | £8m',
          'Rebuild North Quay | £86m | 12.3% | £39m',
        ],
      },
      'Value is the net present value over thirty years at 8%. Extending the present terminal costs less, but leaves the port behind the lock, and so does nothing to keep the larger ships.',
      'The return falls to 9.6% if volumes are a fifth lower than forecast, and to 10.8% if construction costs a fifth more.',
    ],
    [
      { heading: 'Cost and procurement' },
      'Three contractors tendered for the marine works. The preferred bid is at a fixed price, apart from ground conditions below the depth surveyed. The chart shows the cost in millions of pounds.',
      {
        chart: {
          'Quay wall and piling': 38,
          Cranes: 19,
          Dredging: 12,
          'Yard and services': 9,
          Contingency: 8,
        },
      },
      'Directors are reminded to declare any interest in the tenderers or their advisers before the item is discussed.',
    ],
    [
      { heading: 'Consents and environment' },
      'The works need a marine licence, which is expected in the spring. Piling is not allowed while wintering birds use the estuary. Four hectares of salt marsh will be created at Halden Point to replace the mudflat that is lost.',
      { heading: 'Recommendations' },
      {
        points: [
          'Approve the investment of £86m, subject to the marine licence.',
          'Authorise the Chair and the Chief Executive to sign the works contract.',
          'Receive a report on cost and progress at every meeting.',
        ],
      },
    ],
  ],
};

export const halfYearResults: BoardPaper = {
  company,
  title: 'Half-year results',
  purpose: 'For approval · Chief Financial Officer',
  pages: [
    [
      { heading: 'Results' },
      'Revenue for the six months was £98.6m, 4.1% more than a year ago. Storms closed the port for five days in the first quarter, and most of the lost volume was recovered in the second.',
      {
        table: [
          '£m | Last year | Budget | Actual',
          'Revenue | 94.7 | 97.9 | 98.6',
          'Operating costs | 76.9 | 79.6 | 79.8',
          'Operating profit | 17.8 | 18.3 | 18.8',
        ],
      },
    ],
    [
      { heading: 'Cash and outlook' },
      'Operating cash flow was £27.3m, and net debt fell to £93.8m. Customers paid in 38 days on average, two days sooner than last year. The Board is asked to approve the results and an unchanged interim dividend.',
    ],
  ],
};
