import { countVotes } from '@domain/decisions/outcome';
import { attendingIds } from '@domain/decisions/quorum';
import type { Decision, Resolution } from '@domain/decisions/records';
import { isVotingOpen } from '@domain/decisions/voting';
import { numberText, resultText } from '@domain/decisions/wording';
import { t } from '@domain/text';
import type { Instant } from '@domain/time';
import { sweepEach } from '../core/sweeps';
import type { Work } from '../core/Work';
import { announceEnd } from './notices';
import { rollCallFor, stopWaiting, votesOn } from './votes';

/** Counts an open vote and enters it in the register. Nothing else writes a result or a number. */
export async function decide(
  work: Work,
  resolution: Resolution,
  closedBy: string | null,
): Promise<Decision> {
  const { boardId, voterIds, recusedUserIds, deadline } = resolution;
  const [votes, rollCall, counter] = await Promise.all([
    votesOn(work, resolution),
    rollCallFor(work, resolution),
    work.get('registerCounters', boardId),
  ]);
  const decision: Decision = {
    ...resolution,
    status: 'decided',
    number: (counter?.lastNumber ?? 0) + 1,
    closedAt: Math.min(work.now, deadline ?? work.now),
    result: {
      ...countVotes(resolution, votes, attendingIds(rollCall)),
      recusedIds: voterIds.filter(id => recusedUserIds.includes(id)),
    },
  };
  work.set('resolutions', decision);
  work.set('registerCounters', { id: boardId, lastNumber: decision.number });
  await stopWaiting(work, decision);
  await announceEnd(work, decision, closedBy, {
    title: t('common.labelled', {
      label: numberText(decision.number),
      value: decision.title,
    }),
    body: resultText(decision),
  });
  return decision;
}

export async function decideIfDue(
  work: Work,
  resolution: Resolution,
): Promise<Resolution> {
  const due =
    resolution.status === 'open' && !isVotingOpen(resolution, work.now);
  return due ? decide(work, resolution, null) : resolution;
}

/** One at a time, so that numbers follow the order of the deadlines. */
export function decideDueResolutions(now: Instant): Promise<void> {
  return sweepEach(
    'resolutions',
    {
      where: [
        ['status', '==', 'open'],
        ['deadline', '<=', now],
      ],
      orderBy: ['deadline', 'asc'],
    },
    decideIfDue,
  );
}
