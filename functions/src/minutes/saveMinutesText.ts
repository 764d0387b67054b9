import * as contracts from '@domain/minutes/contracts';
import { isOvertaken } from '@domain/minutes/edits';
import { partId } from '@domain/minutes/records';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { boardAction } from '../core/action';
import { onMeeting } from '../meetings/meetingRules';
import { refreshParts } from './parts';
import { unapprovedMinutes } from './sources';

export const saveMinutesText = boardAction(contracts.saveMinutesText, {
  ...onMeeting,
  async run({ work, input, caller, target: meeting }) {
    const minutes = await refreshParts(
      work,
      await unapprovedMinutes(work, meeting),
    );
    const part = await work.require(
      'minuteParts',
      partId(meeting.id, input.key),
    );
    if (isOvertaken(input, part))
      throw new Refusal(t('minutes.errors.overtaken'));
    if (input.text === part.text) return;
    work.set('minuteParts', {
      ...part,
      text: input.text,
      revision: part.revision + 1,
      savedBy: caller.userId,
      savedAt: work.now,
    });
    work.set('minutes', { ...minutes, revision: minutes.revision + 1 });
  },
});
