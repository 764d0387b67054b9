import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/common/Banner';
import { Card } from '@components/common/Card';
import { Loaded } from '@components/common/Loaded';
import { Text } from '@components/common/Text';
import { Chips } from '@components/inputs/Chips';
import type { Meeting, Rsvp } from '@domain/meetings/records';
import { isRsvpOpen } from '@domain/meetings/rsvp';
import { meetingStatusAt } from '@domain/meetings/status';
import { formatInstant } from '@domain/time';
import { useTask } from '@hooks/useAction';
import { useNow } from '@hooks/useNow';
import { useUnsent } from '@hooks/useOutbox';
import { useAnswer, useMyAttendance } from '@hooks/useRsvp';
import { useOnline } from '@hooks/useSession';

const ANSWERS: Rsvp[] = ['yes', 'no', 'maybe'];

export type RsvpCardProps = { meeting: Meeting };

export function RsvpCard({ meeting }: RsvpCardProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { run } = useTask();
  const answer = useAnswer();
  const mine = useMyAttendance(meeting);
  const online = useOnline();
  const queued = useUnsent('attendance').some(
    ({ parentId }) => parentId === meeting.id,
  );
  const open = isRsvpOpen(meeting, now);

  function note(): string {
    if (queued)
      return t(online ? 'meetings.rsvp.sending' : 'meetings.rsvp.queued');
    if (meeting.rsvpDeadline === null) return t('meetings.rsvp.untilStart');
    return t(open ? 'meetings.rsvp.until' : 'meetings.rsvp.closed', {
      deadline: formatInstant(meeting.rsvpDeadline, 'dateTime'),
    });
  }

  if (meetingStatusAt(meeting, now) !== 'scheduled') return null;
  if (mine.data === null)
    return <Banner text={t('meetings.rsvp.notInvited')} />;
  return (
    <Loaded compact live={mine}>
      {attendance => (
        <Card
          stripe={open && attendance.rsvp === 'pending' ? 'gold' : undefined}
        >
          <Text variant="title">{t('meetings.rsvp.question')}</Text>
          <Chips
            fill
            label={t('meetings.rsvp.question')}
            options={ANSWERS.map(value => ({
              value,
              label: t(`meetings.rsvp.answers.${value}`),
            }))}
            chosen={[attendance.rsvp]}
            disabled={!open}
            onPress={rsvp => run(() => answer(attendance, rsvp))}
          />
          <Text variant="detail" color="secondary">
            {note()}
          </Text>
        </Card>
      )}
    </Loaded>
  );
}
