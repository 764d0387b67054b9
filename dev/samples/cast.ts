import type { Collections } from '@domain/collections';
import { database } from '../../functions/src/core/Reader';
import type { Identity } from '../../functions/src/core/runner';
import accounts from '../accounts.json';

export const HALDEN = {
  id: 'haldenport',
  name: 'Halden Ports Board',
  companyName: 'Halden Ports Group plc',
  timeZone: 'Europe/London',
};
export const BRIGHTWATER = {
  id: 'brightwatr',
  name: 'Brightwater Trustees',
  companyName: 'Brightwater Health Foundation',
  timeZone: 'America/New_York',
};

export const COMMITTEES = {
  audit: 'halden-audit',
  remuneration: 'halden-remuneration',
  grants: 'brightwater-grants',
};

/** Invented people, by user id. */
export const PEOPLE = {
  eleanor: {
    fullName: 'Eleanor Whitcombe',
    phone: '+44 20 7946 0142',
    contactVisible: true,
    ...accounts.admin,
  },
  marcus: {
    fullName: 'Marcus Oyelaran',
    phone: '+44 7700 900318',
    contactVisible: true,
    ...accounts.member,
  },
  priya: { fullName: 'Priya Raman', contactVisible: true, ...accounts.auditor },
  tomas: { fullName: 'Tomas Lindqvist', ...accounts.leader },
  nadia: { fullName: 'Nadia Haddad', ...accounts.newcomer },
  alasdair: {
    fullName: 'Alasdair Kerr',
    email: 'alasdair.kerr@halden.test',
    phone: '+44 131 496 0771',
    contactVisible: true,
  },
  ines: { fullName: 'Inês Gonçalves', email: 'ines.goncalves@halden.test' },
  wei: {
    fullName: 'Wei-Ling Tan',
    email: 'weiling.tan@halden.test',
    contactVisible: true,
  },
  dimitra: { fullName: 'Dimitra Pappas', email: 'dimitra.pappas@halden.test' },
  hugh: { fullName: 'Hugh Pemberton', email: 'hugh.pemberton@halden.test' },
  rosa: {
    fullName: 'Rosa Villanueva',
    email: 'rosa.villanueva@brightwater.test',
    phone: '+1 212 555 0164',
    contactVisible: true,
  },
  calvin: {
    fullName: 'Calvin Brooks',
    email: 'calvin.brooks@brightwater.test',
  },
  miriam: {
    fullName: 'Miriam Adler',
    email: 'miriam.adler@brightwater.test',
    contactVisible: true,
  },
  kwame: { fullName: 'Kwame Boateng', email: 'kwame.boateng@brightwater.test' },
  sunita: {
    fullName: 'Sunita Kapoor',
    email: 'sunita.kapoor@brightwater.test',
  },
  rene: {
    fullName: 'René Thibodeau',
    email: 'rene.thibodeau@brightwater.test',
  },
  joan: { fullName: 'Joan Halloran', email: 'joan.halloran@brightwater.test' },
  isaac: {
    fullName: 'Isaac Nakamura',
    email: 'isaac.nakamura@brightwater.test',
  },
};

export type PersonId = keyof typeof PEOPLE;

/** Titles by which one feature's samples find another's. */
export const TITLES = {
  lastMeeting: 'Board meeting: half-year review',
  nextMeeting: 'Board meeting: budget and strategy',
  auditMeeting: 'Audit Committee: year-end planning',
  trusteesMeeting: 'Trustees’ quarterly meeting',
  chiefExecutiveReport: 'Chief Executive’s report',
  budget: 'Budget and capital plan',
  quayCase: 'North Quay investment case',
  auditFindings: 'Internal audit findings',
  grantsReport: 'Grants programme report',
};

export const as = (userId: PersonId): Identity => ({
  userId,
  authTime: Math.floor(Date.now() / 1000),
});

export async function titled<Name extends 'meetings' | 'documents'>(
  name: Name,
  title: string,
): Promise<Collections[Name]> {
  const [record] = await database.list<'meetings' | 'documents'>(name, {
    where: [['title', '==', title]],
  });
  if (!record) throw new Error(`The samples have no "${title}"`);
  return record as Collections[Name];
}
