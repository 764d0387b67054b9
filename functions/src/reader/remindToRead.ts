import { canSee } from '@domain/access';
import { remindToReadContract } from '@domain/reader/contracts';
import { canRemindFor } from '@domain/reader/engagement';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { formatInstant } from '@domain/time';
import { requireActiveMember } from '../access/members';
import { boardAction } from '../core/action';
import { notify } from '../core/notify';
import { onMeeting } from '../meetings/meetingRules';

export const readingReminderKey = (meetingId: string): string =>
  `reading_${meetingId}`;

export const remindToRead = boardAction(remindToReadContract, {
  ...onMeeting,
  async run({ work, boardId, target: meeting, input: { userIds } }) {
    if (!canRemindFor(meeting))
      throw new Refusal(t('reader.preparation.notComing'));
    const people = await Promise.all(
      userIds.map(userId => requireActiveMember(work, boardId, userId)),
    );
    if (
      !people.every(
        person =>
          meeting.attendeeIds.includes(person.userId) &&
          canSee(person, meeting),
      )
    )
      throw new Refusal(t('reader.preparation.notAttending'));

    await notify(work, userIds, {
      boardId,
      topic: 'documents',
      key: readingReminderKey(meeting.id),
      title: t('reader.preparation.noticeTitle', { meeting: meeting.title }),
      body: t('reader.preparation.noticeBody', {
        time: formatInstant(
          meeting.startAt,
          'dateTimeWithZone',
          meeting.timeZone,
        ),
      }),
      link: { type: 'meeting', id: meeting.id },
    });
  },
});
