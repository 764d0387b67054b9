import * as contracts from '@domain/decisions/contracts';
import { hasRollCall, meetingElectorate } from '@domain/decisions/quorum';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { requireActiveMember } from '../access/members';
import { boardAction } from '../core/action';
import { onMeeting } from '../meetings/meetingRules';
import { currentElectorate } from './electorate';
import { requireMinutesUnapproved } from './guards';
import { refreshVotes, resolutionsOf } from './votes';

export const takeRollCall = boardAction(contracts.takeRollCall, {
  ...onMeeting,
  async run({ work, input, boardId, target: meeting }) {
    if (!hasRollCall(meeting))
      throw new Refusal(t('decisions.errors.noRollCall'));
    await requireMinutesUnapproved(work, meeting.id);

    const before = await work.get('rollCalls', meeting.id);
    if (!before && Object.keys(input.presence).length === 0)
      throw new Refusal(t('decisions.errors.nobodyMarked'));
    const { voterIds, quorum } = meetingElectorate(
      meeting,
      before,
      await currentElectorate(work, meeting),
    );
    const known = [
      ...meeting.attendeeIds,
      ...voterIds,
      ...Object.keys(before?.presence ?? {}),
    ];
    await Promise.all(
      Object.keys(input.presence)
        .filter(userId => !known.includes(userId))
        .map(userId => requireActiveMember(work, boardId, userId)),
    );

    work.set('rollCalls', {
      id: meeting.id,
      boardId,
      voterIds,
      quorum,
      presence: { ...before?.presence, ...input.presence },
    });
    for (const resolution of await resolutionsOf(work, 'meetingId', meeting.id))
      if (resolution.status === 'open') await refreshVotes(work, resolution);
  },
});
