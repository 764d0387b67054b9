import type { BoardPaper } from '../../fixtures/boardPaper';
import { HALDEN, TITLES } from '../cast';

const company = HALDEN.companyName;

export const auditFindings: BoardPaper = {
  company,
  title: TITLES.auditFindings,
  purpose: 'For the Audit Committee · Head of Internal Audit',
  pages: [
    [
      { heading: 'Reviews completed' },
      'Four reviews were completed in the quarter. Controls are sound in payroll and billing. Supplier payments and access to the terminal system need prompt attention.',
      {
        table: [
          'Review | Assurance | Findings',
          'Payroll | Substantial | 1',
          'Cargo billing | Reasonable | 3',
          'Supplier payments | Limited | 5',
          'Terminal system access | Limited | 4',
        ],
      },
    ],
    [
      { heading: 'Supplier payments' },
      'In 7 of the 40 cases tested, a supplier’s bank details were changed without a call to confirm the request. We found no loss. Management has made a second approval compulsory, and is checking every change made in the last year.',
      { heading: 'Terminal system access' },
      'Nineteen accounts belonged to people who had left, and two of them had been used since. Both uses were by colleagues who shared a password. The accounts are closed, and leavers are now removed each night.',
    ],
    [
      { heading: 'Earlier actions' },
      { chart: { Closed: 23, 'On schedule': 8, Overdue: 3 } },
      'The three overdue actions concern the fuel stock count. The Committee is asked to note the findings, and to invite the Director of Operations to its next meeting.',
    ],
  ],
};

export const executivePay: BoardPaper = {
  company,
  title: 'Executive pay review',
  purpose: 'For the Remuneration Committee · People Director',
  pages: [
    [
      { heading: 'Salaries' },
      'Executive salaries were compared with those of twelve infrastructure companies of similar size. All are within a tenth of the median. We propose an increase of 3.5%, the same as for the workforce.',
      { heading: 'Bonus measures' },
      {
        table: [
          'Measure | This year | Proposed',
          'Operating profit | 60% | 45%',
          'Safety | 20% | 20%',
          'Customer service | 20% | 15%',
          'North Quay milestones | 0% | 20%',
        ],
      },
    ],
    [
      { heading: 'Recommendation' },
      'The Committee is asked to approve the increase and the new measures. No executive will be present while their own pay is discussed.',
    ],
  ],
};

export const reservedMatters: BoardPaper = {
  company,
  title: 'Matters reserved for the Board',
  purpose: 'For reference · Company Secretary',
  pages: [
    [
      { heading: 'Decisions that only the Board may take' },
      {
        points: [
          'The group’s strategy, annual budget and capital plan.',
          'The annual report, the half-year results and any dividend.',
          'The appointment or removal of a director or the Company Secretary.',
          'Any change to the harbour byelaws.',
          'The terms of reference of each committee.',
        ],
      },
    ],
    [
      { heading: 'Delegated limits' },
      'The Chief Executive may commit the group up to these amounts. Related commitments count as one.',
      {
        table: [
          'Commitment | Limit',
          'A capital project in the approved plan | £5.0m',
          'A capital project outside the plan | £1.0m',
          'A sale of land | £0.5m',
          'Settlement of a claim | £0.5m',
        ],
      },
    ],
  ],
};
