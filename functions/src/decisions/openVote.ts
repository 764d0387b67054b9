import { bodyAudience } from '@domain/access';
import * as contracts from '@domain/decisions/contracts';
import type { AttachedVersion, Resolution } from '@domain/decisions/records';
import { currentVersionOf, eligibleIds } from '@domain/decisions/voting';
import { meetingStatusAt } from '@domain/meetings/status';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { boardAction } from '../core/action';
import type { Work } from '../core/Work';
import { currentElectorate } from './electorate';
import { onResolution, requireDraft } from './guards';
import { askForVotes } from './notices';
import { refreshVotes } from './votes';

type Forum = Pick<Resolution, 'committeeId' | 'audience'>;

async function meetingForum(work: Work, meetingId: string): Promise<Forum> {
  const meeting = await work.require('meetings', meetingId);
  if (meetingStatusAt(meeting, work.now) !== 'in_progress')
    throw new Refusal(t('decisions.errors.meetingNotRunning'));
  if (!(await work.get('rollCalls', meetingId)))
    throw new Refusal(t('decisions.errors.rollCallFirst'));
  return { committeeId: meeting.committeeId, audience: meeting.audience };
}

function writtenForum(
  work: Work,
  { committeeId, deadline }: Resolution,
): Forum {
  if (deadline !== null && deadline <= work.now)
    throw new Refusal(t('decisions.errors.deadlinePassed'));
  return { committeeId, audience: bodyAudience(committeeId) };
}

async function versionToFix(
  work: Work,
  documentId: string,
): Promise<AttachedVersion> {
  const paper = await work.require('documents', documentId);
  if (paper.withdrawn || paper.heldForDraft)
    throw new Refusal(
      t('decisions.errors.paperHidden', { title: paper.title }),
    );
  return currentVersionOf(paper);
}

export const openVote = boardAction(contracts.openVote, {
  allow: 'admin',
  ...onResolution,
  async run({ work, boardId, target: draft }) {
    requireDraft(draft);
    const forum = draft.meetingId
      ? await meetingForum(work, draft.meetingId)
      : writtenForum(work, draft);
    const resolution = work.set('resolutions', {
      ...draft,
      ...forum,
      ...(await currentElectorate(work, { boardId, ...forum })),
      versions: await Promise.all(
        draft.documentIds.map(id => versionToFix(work, id)),
      ),
      status: 'open',
      openedAt: work.now,
    });
    if (eligibleIds(resolution).length === 0)
      throw new Refusal(t('decisions.errors.noVoters'));
    await refreshVotes(work, resolution);
    await askForVotes(work, resolution, 'opened');
  },
});
