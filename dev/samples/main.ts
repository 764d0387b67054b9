import '../stack/connect';
import { sampleAccount } from './account';
import { sampleActionItems } from './actionItems';
import { sampleAgendas } from './agendas';
import { sampleDecisions } from './decisions';
import { sampleDiscussion } from './discussion';
import { sampleDocuments } from './documents';
import { sampleMeetings } from './meetings';
import { sampleMinutes } from './minutes';
import { samplePeople } from './people';
import { sampleReader } from './reader';
import { sampleSurveys } from './surveys';
import { sampleTravel } from './travel';

/** Each step may use what the earlier ones made. */
const STEPS = [
  samplePeople,
  sampleMeetings,
  sampleDocuments,
  sampleAgendas,
  sampleTravel,
  sampleActionItems,
  sampleReader,
  sampleSurveys,
  sampleDecisions,
  sampleMinutes,
  sampleDiscussion,
  sampleAccount,
];

async function main(): Promise<void> {
  for (const step of STEPS) await step();
  process.exit();
}

void main();
