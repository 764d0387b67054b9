import type { Block, BoardPaper } from '../../fixtures/boardPaper';
import { HALDEN, TITLES } from '../cast';

const PENSIONS: Block[] = [
  { heading: 'Pensions' },
  'The closed defined benefit scheme was 96% funded at its last valuation. The recovery plan agreed with the trustees requires £2.4m a year for three more years, and the budget provides for it in full. The next valuation begins in the autumn, and the actuary expects the deficit to have narrowed.',
];

/** The revision changes figures, adds a "not" and a risk, and moves the section on pensions. */
export function budget(revised: boolean): BoardPaper {
  const either = (first: string, second: string): string =>
    revised ? second : first;
  const profit = either('41.6', '40.2');
  const capital = either('58.0', '61.5');
  const pages: Block[][] = [
    [
      { heading: 'Summary' },
      `The budget sets revenue of £214.3m, an increase of 6.2% on this year’s forecast, and operating profit of £${profit}m. Growth comes from the two container services won in the spring and from a full year of offshore wind work at Skerry Basin.`,
      `Capital spending rises to £${capital}m as work begins on North Quay. It is funded from operating cash and the existing bank facility, and borrowing stays within the limit that the Board set last year.`,
      {
        table: [
          '£m | Last year | Forecast | Budget',
          'Revenue | 193.4 | 201.8 | 214.3',
          `Operating profit | 36.9 | 38.7 | ${profit}`,
          `Capital spending | 27.2 | 31.4 | ${capital}`,
          `Net debt | 96.0 | 92.5 | ${either('112.8', '117.7')}`,
        ],
      },
      'The Board is asked to approve the budget and the first year of the capital plan. The recommendations are on the last page.',
    ],
    [
      { heading: 'Planning assumptions' },
      'Each business unit built its budget from contracted volumes, and added new business only where a customer has signed heads of terms. The executive committee reviewed the result twice and removed £3.1m of revenue that it judged to be uncertain.',
      {
        table: [
          'Assumption | This year | Budget',
          'General inflation | 3.1% | 2.6%',
          'Tariff increase | 3.4% | 3.0%',
          'Pay award | 4.0% | 3.5%',
          `Electricity, per MWh | £148 | ${either('£142', '£164')}`,
          'Average cost of debt | 5.2% | 5.0%',
        ],
      },
      `Seven tenths of next year’s electricity is already bought. The budget does ${either('', 'not ')}assume that the shore power grant will be received before the year end.`,
    ],
    [
      { heading: 'Volumes' },
      'Container throughput is budgeted at 742,000 units. The Baltic and Iberian services account for most of the increase, and both are under contract for five years. The chart shows throughput in thousands of units.',
      {
        chart: {
          'Three years ago': 611,
          'Two years ago': 640,
          'Last year': 668,
          Forecast: 695,
          Budget: 742,
        },
      },
      'Dry bulk is expected to be flat. Lower imports of aggregates are offset by grain exports, after a good harvest and the opening of the second silo. Ferry freight grows by 2%, in line with the operator’s own forecast.',
      'At this level the container terminal will run at 88% of its practical capacity in the autumn peak. Waiting times lengthen quickly above 85%, which is the main reason for bringing North Quay forward.',
    ],
    [
      { heading: 'Revenue' },
      'Four fifths of budgeted revenue is covered by contracts or leases. The ten largest customers provide 54% of the total, compared with 58% two years ago.',
      {
        table: [
          '£m | Forecast | Budget | Change',
          'Containers | 88.2 | 96.1 | 9.0%',
          'Bulk cargo | 41.5 | 42.3 | 1.9%',
          'Ferries and cruise | 29.7 | 31.0 | 4.4%',
          'Offshore energy | 18.9 | 20.8 | 10.1%',
          'Property and other | 23.5 | 24.1 | 2.6%',
          'Total | 201.8 | 214.3 | 6.2%',
        ],
      },
      'Two leases in the logistics park end during the year. One tenant has agreed to renew. The budget allows six months without rent on the other unit, and the cost of refurbishing it.',
    ],
    [
      { heading: 'Operating costs' },
      'Costs rise with volume and with the pay award. The procurement review has found savings of £1.9m, of which £1.2m falls in the budget year.',
      {
        table: [
          '£m | Forecast | Budget',
          'People | 74.6 | 79.0',
          `Energy and fuel | 16.8 | ${either('17.1', '18.5')}`,
          'Maintenance and dredging | 22.4 | 24.2',
          'Rates, insurance and other | 27.1 | 28.3',
          'Depreciation | 22.2 | 24.1',
          `Total | 163.1 | ${either('172.7', '174.1')}`,
        ],
      },
      'The approach channel is dredged every second year, and the next campaign falls in the spring. Its price is fixed under the framework contract.',
    ],
    [
      { heading: 'People' },
      'Average headcount rises from 1,184 to 1,216. A fourth crane shift accounts for 22 of the new posts, and the apprentice intake grows from 14 to 24. Agency labour falls as the new shift is trained.',
      {
        points: [
          'The pay award is the second year of the agreement with the recognised unions.',
          'Every supervisor will complete the safety leadership course by the half year.',
          'The Remuneration Committee will consider executive pay separately.',
        ],
      },
      ...(revised ? [] : PENSIONS),
    ],
    [
      { heading: 'Capital plan' },
      'The plan covers three years. Approval of the budget releases only the first year, and any project above £5m still returns to the Board with its own investment case.',
      {
        table: [
          '£m | Year 1 | Year 2 | Year 3',
          `North Quay | ${either('28.0 | 41.0', '31.5 | 37.5')} | 17.0`,
          'Cranes and plant | 12.5 | 9.0 | 9.5',
          'Shore power | 7.5 | 4.0 | 0.0',
          'Quay and lock renewal | 6.8 | 7.2 | 7.4',
          'Systems and security | 3.2 | 2.8 | 2.6',
          `Total | ${capital} | ${either('64.0', '60.5')} | 36.5`,
        ],
      },
      either(
        'Piling at North Quay starts in the third quarter, once the marine licence is granted.',
        'Piling at North Quay starts in the second quarter, so that it ends before the winter bird season.',
      ),
    ],
    [
      { heading: 'Funding' },
      `The group has a committed facility of £190m with four years to run. Net debt ends the year at ${either('1.7', '1.8')} times earnings before interest, tax and depreciation. The Board’s own limit is 2.75 times, and the banks’ covenant is 3.5 times.`,
      'Two thirds of the debt is at fixed rates. A rise of one percentage point in interest rates would cost £0.4m in a full year. The dividend is held at this year’s level until North Quay opens.',
      ...(revised ? PENSIONS : []),
    ],
    [
      { heading: 'Risks and sensitivities' },
      'The table shows the effect on operating profit of each risk by itself, before any action by management.',
      {
        table: [
          'Risk | Response | £m',
          'Container volumes 5% lower | Defer the fourth shift | (3.4)',
          'Loss of one ferry route | Offer the berth for cruise calls | (2.2)',
          'Wind farm delayed six months | Let the yard for storage | (1.8)',
          ...(revised
            ? ['Lock gate failure | Hold a spare gate on site | (1.5)']
            : []),
          'Pay award one point higher | Reduce agency hours | (0.8)',
        ],
      },
      'If all of these happened together, the group would remain within its covenants and could still fund the first year of the capital plan.',
    ],
    [
      { heading: 'Recommendations' },
      'The Board is asked to:',
      {
        points: [
          `approve the budget, with operating profit of £${profit}m;`,
          `approve capital spending of £${capital}m for the first year of the plan;`,
          'note that North Quay is subject to its own investment case; and',
          'ask the Chief Financial Officer to present a new forecast at the half year.',
        ],
      },
    ],
  ];
  return {
    company: HALDEN.companyName,
    title: TITLES.budget,
    purpose: 'For decision · Chief Financial Officer',
    pages,
  };
}
