import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@components/common/RowCard';
import { Tag } from '@components/common/Tag';
import { OptionSheet } from '@components/modals/OptionSheet';
import { setRsvp } from '@domain/meetings/contracts';
import { RSVPS, type Meeting, type Rsvp } from '@domain/meetings/records';
import type { DirectoryCard } from '@domain/people/records';
import { useAction, useTask } from '@hooks/useAction';
import { PersonAvatar } from '@screens/account/PersonAvatar';
import { RSVP_TONES } from '../tones';

export type Attendee = {
  id: string;
  name: string;
  card?: DirectoryCard;
  rsvp: Rsvp;
};

export type AttendeeRowProps = {
  meeting: Meeting;
  attendee: Attendee;
  editable: boolean;
};

export function AttendeeRow({
  meeting,
  attendee: { id: userId, name, card, rsvp },
  editable,
}: AttendeeRowProps): ReactElement {
  const { t } = useTranslation();
  const { run } = useTask();
  const save = useAction(setRsvp);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <RowCard
        compact
        leading={<PersonAvatar userId={userId} card={card} size={38} />}
        title={name}
        detail={[
          card?.title,
          meeting.guestUserIds.includes(userId) &&
            t('meetings.attendees.guest'),
        ]}
        tag={
          meeting.publishedAt !== null && (
            <Tag
              tone={RSVP_TONES[rsvp]}
              label={t(`meetings.rsvp.answers.${rsvp}`)}
            />
          )
        }
        onPress={editable ? () => setChoosing(true) : undefined}
      />
      {choosing && (
        <OptionSheet
          title={t('meetings.attendees.answerFor', { name })}
          options={RSVPS.map(value => ({
            value,
            label: t(`meetings.rsvp.answers.${value}`),
          }))}
          chosen={[rsvp]}
          onPress={chosen =>
            run(() => save({ meetingId: meeting.id, userId, rsvp: chosen }))
          }
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
