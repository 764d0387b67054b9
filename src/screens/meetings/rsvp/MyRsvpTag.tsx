import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@components/common/Tag';
import type { Meeting } from '@domain/meetings/records';
import { isRsvpOpen } from '@domain/meetings/rsvp';
import { useNow } from '@hooks/useNow';
import { useMyAttendance } from '@hooks/useRsvp';
import { RSVP_TONES } from '../tones';

export type MyRsvpTagProps = { meeting: Meeting };

export function MyRsvpTag({ meeting }: MyRsvpTagProps): ReactNode {
  const { t } = useTranslation();
  const open = isRsvpOpen(meeting, useNow());
  const rsvp = useMyAttendance(meeting).data?.rsvp;
  if (rsvp === 'pending' && open)
    return <Tag tone="gold" label={t('meetings.rsvp.needed')} />;
  return (
    rsvp && (
      <Tag tone={RSVP_TONES[rsvp]} label={t(`meetings.rsvp.mine.${rsvp}`)} />
    )
  );
}
