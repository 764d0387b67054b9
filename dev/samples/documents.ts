import { createFolderAction } from '../../functions/src/documents/createFolder';
import { boardPaperPdf, type BoardPaper } from '../fixtures/boardPaper';
import { uploadPaper, type PaperDetails } from '../fixtures/documents';
import {
  as,
  BRIGHTWATER,
  COMMITTEES,
  HALDEN,
  type PersonId,
  titled,
  TITLES,
} from './cast';
import { grantsReport, treasurersReport } from './papers/brightwater';
import { budget } from './papers/budget';
import {
  chiefExecutiveReport,
  halfYearResults,
  quayCase,
} from './papers/haldenBoard';
import {
  auditFindings,
  executivePay,
  reservedMatters,
} from './papers/haldenGovernance';

const meetingTitled = async (title: string): Promise<string> =>
  (await titled('meetings', title)).id;

interface Secretary {
  folder(name: string, parentId?: string): Promise<string>;
  publish(paper: BoardPaper, details: Partial<PaperDetails>): Promise<unknown>;
}

const secretaryOf = (boardId: string, userId: PersonId): Secretary => ({
  folder: async (name, parentId) =>
    (await createFolderAction.perform(as(userId), { boardId, name, parentId }))
      .folderId,
  publish: async (paper, details) =>
    uploadPaper(as(userId), boardId, await boardPaperPdf(paper), {
      title: paper.title,
      ...details,
    }),
});

async function haldenPapers(): Promise<void> {
  const { folder, publish } = secretaryOf(HALDEN.id, 'eleanor');
  const boardPapers = await folder('Board papers');
  const governance = await folder('Governance');
  const committees = await folder('Committees');
  const audit = await folder('Audit', committees);
  const remuneration = await folder('Remuneration', committees);
  const forNext = {
    folderId: boardPapers,
    meetingId: await meetingTitled(TITLES.nextMeeting),
  };
  const withLeaders = { ...forNext, visibleToLeaders: true };

  await publish(reservedMatters, {
    folderId: governance,
    visibleToLeaders: true,
  });
  await publish(halfYearResults, {
    ...withLeaders,
    meetingId: await meetingTitled(TITLES.lastMeeting),
  });
  await publish(executivePay, {
    folderId: remuneration,
    accessCommitteeIds: [COMMITTEES.remuneration],
  });
  await publish(budget(false), withLeaders);
  await publish(auditFindings, {
    folderId: audit,
    meetingId: await meetingTitled(TITLES.auditMeeting),
    accessCommitteeIds: [COMMITTEES.audit],
  });
  await publish(chiefExecutiveReport, withLeaders);
  await publish(quayCase, forNext);
  await publish(budget(true), withLeaders);
}

async function brightwaterPapers(): Promise<void> {
  const { folder, publish } = secretaryOf(BRIGHTWATER.id, 'rosa');
  const forNext = {
    folderId: await folder('Trustee papers'),
    meetingId: await meetingTitled(TITLES.trusteesMeeting),
  };
  await publish(grantsReport, { ...forNext, visibleToLeaders: true });
  await publish(treasurersReport, forNext);
}

export async function sampleDocuments(): Promise<void> {
  await haldenPapers();
  await brightwaterPapers();
}
