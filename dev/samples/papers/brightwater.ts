import type { BoardPaper } from '../../fixtures/boardPaper';
import { BRIGHTWATER, TITLES } from '../cast';

const company = BRIGHTWATER.companyName;

export const grantsReport: BoardPaper = {
  company,
  title: TITLES.grantsReport,
  purpose: 'For discussion · Executive Director',
  pages: [
    [
      { heading: 'The quarter' },
      'The Foundation made 31 grants worth $2.84m, from 118 applications. Two thirds of the money went to counties that have no hospital of their own.',
      {
        table: [
          'Programme | Grants | Awarded',
          'Rural clinics | 9 | $1.12m',
          'Maternal health | 8 | $0.76m',
          'Youth mental health | 10 | $0.68m',
          'Patient transport | 4 | $0.28m',
          'Total | 31 | $2.84m',
        ],
      },
    ],
    [
      { heading: 'What the grants achieved' },
      'The mobile clinics saw more patients in every quarter of the year. Missed appointments fell by a third where a clinic also offered transport.',
      {
        chart: {
          'First quarter': 3120,
          'Second quarter': 3580,
          'Third quarter': 4210,
          'Fourth quarter': 4675,
        },
      },
    ],
    [
      { heading: 'Questions for the Trustees' },
      {
        points: [
          'Should proven grantees be offered three years of funding at a time?',
          'Should grants under $25,000 have a shorter application?',
          'Should transport become part of every clinic grant?',
        ],
      },
    ],
  ],
};

export const treasurersReport: BoardPaper = {
  company,
  title: 'Treasurer’s report',
  purpose: 'For approval · Treasurer',
  pages: [
    [
      { heading: 'The endowment' },
      'The endowment stood at $236m at the end of the quarter, after a return of 7.4% over twelve months. Every class of asset is within its agreed range.',
      {
        table: [
          'Asset | Policy | Actual',
          'Equities | 55% | 57%',
          'Bonds | 30% | 28%',
          'Property | 10% | 10%',
          'Cash | 5% | 5%',
        ],
      },
    ],
    [
      { heading: 'Spending' },
      'Grants and running costs are 2% under budget. The Trustees are asked to keep next year’s spending at 5% of the endowment’s average value over three years.',
    ],
  ],
};
