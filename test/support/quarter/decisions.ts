import type { Quarter } from '../quarter';
import { inDays } from './dates';

export type Item = { meetingId: string; agendaItemId: string };

const WORDING = {
  title: 'Approve the budget',
  text: 'That the budget be approved.',
};

export async function decideInMeeting(
  { boardId, member, auditor, by, byAdmin }: Quarter,
  { meetingId, agendaItemId }: Item,
) {
  await byAdmin('decisions.takeRollCall', {
    meetingId,
    presence: { [member.id]: 'present', [auditor.id]: 'remote' },
  });
  await byAdmin('decisions.declareConflict', {
    subjectType: 'agendaItem',
    subjectId: agendaItemId,
    userId: auditor.id,
    nature: 'Holds shares in a supplier',
    recused: true,
  });
  await byAdmin('decisions.removeDeclaration', {
    declarationId: `${agendaItemId}_${auditor.id}`,
  });
  const motion = await byAdmin('decisions.saveResolution', {
    ...WORDING,
    boardId,
    agendaItemId,
  });
  await byAdmin('decisions.openVote', motion);
  await by(member, 'decisions.castVote', { ...motion, choice: 'for' });
  await byAdmin('decisions.recordHands', {
    ...motion,
    hands: { [auditor.id]: 'for' },
  });
  await byAdmin('decisions.closeVote', motion);
}

export async function decideInWriting(
  { boardId, auditId, member, by, byAdmin }: Quarter,
  documentId: string,
) {
  const written = {
    ...WORDING,
    boardId,
    documentIds: [documentId],
    deadline: `${inDays(14)}T12:00`,
  };
  const motion = await byAdmin('decisions.saveResolution', {
    ...written,
    committeeId: auditId,
  });
  await byAdmin('decisions.saveResolution', { ...written, ...motion });
  await byAdmin('decisions.openVote', motion);
  await byAdmin('decisions.remindVoters', motion);
  await byAdmin('decisions.withdrawResolution', motion);
  const reissued = await byAdmin('decisions.reissueResolution', motion);
  await byAdmin('decisions.deleteResolution', reissued);
  await byAdmin('decisions.exportRegister', { boardId, format: 'csv' });

  const interest = await by(member, 'decisions.saveInterest', {
    boardId,
    organisation: 'Birch Supplies Ltd',
    nature: 'Shareholder',
  });
  await by(member, 'decisions.saveInterest', {
    ...interest,
    boardId,
    organisation: 'Birch Supplies Ltd',
    nature: 'Director',
    since: inDays(-400),
    until: inDays(-1),
  });
  await by(member, 'decisions.deleteInterest', interest);
}
