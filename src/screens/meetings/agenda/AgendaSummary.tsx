import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/common/Banner';
import { StateMessage } from '@components/common/StateMessage';
import { isOpenMeeting, meetingStatusAt } from '@domain/meetings/status';
import {
  formatMinutes,
  meetingMinutes,
  totalMinutes,
} from '@domain/meetings/timetable';
import { useNow } from '@hooks/useNow';
import { useIsAdmin } from '@hooks/useSession';
import { NowCard } from './NowCard';
import type { TimelineProps } from './Timeline';

/** What to know before reading the items: that there are none, that they do not fit, or which is on. */
export function AgendaSummary({ meeting, items }: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const inProgress = meetingStatusAt(meeting, useNow()) === 'in_progress';
  const open = isOpenMeeting(meeting);
  const over = totalMinutes(items) - meetingMinutes(meeting);

  if (items.length === 0)
    return (
      <StateMessage
        compact
        icon={ListOrdered}
        title={t('meetings.agenda.empty')}
        hint={
          open
            ? t(
                isAdmin
                  ? 'meetings.agenda.emptyAdminHint'
                  : 'meetings.agenda.emptyHint',
              )
            : undefined
        }
      />
    );
  return (
    <>
      {inProgress && <NowCard meeting={meeting} items={items} />}
      {open && over > 0 && (
        <Banner
          tone="gold"
          text={t('meetings.agenda.tooLong', { length: formatMinutes(over) })}
        />
      )}
    </>
  );
}
