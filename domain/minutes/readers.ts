import {
  committeeGrant,
  EVERY_MEMBER,
  userGrant,
  type Viewer,
} from '../access';
import type { Paper } from '../documents/records';
import type { AgendaItem, Meeting } from '../meetings/records';
import type { Readers } from './records';

/**
 * Those who could see an item's business: they pass the meeting's audience and that of
 * each restricted paper, and are not recused. Null when nothing narrows the meeting's.
 */
export function readersOfItem(
  meeting: Pick<Meeting, 'audience' | 'committeeId'>,
  item: Pick<AgendaItem, 'recusedUserIds'>,
  papers: Pick<Paper, 'accessCommitteeIds' | 'minutesAccess'>[],
  people: Pick<Viewer, 'userId' | 'grants'>[],
): Readers | null {
  const recusedUserIds = [
    ...new Set(
      [item, ...papers.map(paper => paper.minutesAccess)].flatMap(
        part => part?.recusedUserIds ?? [],
      ),
    ),
  ];
  const gates = papers
    .filter(paper => paper.minutesAccess || paper.accessCommitteeIds.length > 0)
    .map(
      paper =>
        paper.minutesAccess?.audience ??
        paper.accessCommitteeIds.map(committeeGrant),
    )
    .filter(gate => !gate.includes(EVERY_MEMBER));
  if (gates.length === 0)
    return recusedUserIds.length > 0
      ? { audience: meeting.audience, recusedUserIds }
      : null;

  if (meeting.committeeId) gates.push(meeting.audience);
  const passes = (grants: string[], gate: string[]): boolean =>
    gate.some(entry => grants.includes(entry));
  const common = gates[0].filter(entry =>
    gates.every(gate => gate.includes(entry)),
  );
  // No one grant says "sits on both committees", so such people are named.
  const named = people
    .filter(
      ({ grants }) =>
        !passes(grants, common) && gates.every(gate => passes(grants, gate)),
    )
    .map(({ userId }) => userGrant(userId));
  return { audience: [...common, ...named], recusedUserIds };
}

export const readersOfMeeting = ({
  audience,
}: Pick<Meeting, 'audience'>): Readers => ({ audience, recusedUserIds: [] });

/** Equal for the same readers. */
export const readersKey = ({ audience, recusedUserIds }: Readers): string =>
  JSON.stringify([[...audience].sort(), [...recusedUserIds].sort()]);
