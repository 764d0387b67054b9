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

/** Only steps that share no records run together, since the emulator takes two seconds over each lock conflict. */
async function sampleBusiness(): Promise<void> {
  await sampleMeetings();
  await Promise.all([sampleDocuments(), sampleTravel()]);
  await Promise.all([sampleAgendas(), sampleReader()]);
  await sampleActionItems();
  await sampleDecisions();
  await sampleMinutes();
  await sampleDiscussion();
}

async function main(): Promise<void> {
  await samplePeople();
  await Promise.all([sampleBusiness(), sampleSurveys()]);
  await sampleAccount();
  process.exit();
}

void main();
