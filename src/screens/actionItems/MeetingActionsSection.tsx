import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@components/common/Loaded';
import { Section } from '@components/common/Section';
import type { AgendaItem, Meeting } from '@domain/meetings/records';
import { useBoardToday, useMeetingActionItems } from '@hooks/useActionItems';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useIsAdmin } from '@hooks/useSession';
import { mapLive } from '@utils/live';
import { ActionItemCard } from './ActionItemCard';

export type MeetingActionsSectionProps = {
  meeting: Meeting;
  item?: AgendaItem;
};

export function MeetingActionsSection({
  meeting,
  item,
}: MeetingActionsSectionProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const isAdmin = useIsAdmin();
  const today = useBoardToday();
  const actions = mapLive(useMeetingActionItems(meeting.id), all =>
    all.filter(action => !item || action.agendaItemId === item.id),
  );
  if (!isAdmin && !actions.data?.length && actions.status !== 'error')
    return null;

  return (
    <Section
      title={t(isAdmin ? 'actionItems.section' : 'actionItems.mySection')}
      action={
        isAdmin && {
          label: t('actionItems.addShort'),
          onPress: () =>
            navigate('ActionItemEditor', {
              meetingId: meeting.id,
              agendaItemId: item?.id,
            }),
        }
      }
    >
      <Loaded
        compact
        live={actions}
        empty={{ icon: ListChecks, title: t('actionItems.empty.meeting') }}
      >
        {found =>
          found.map(action => (
            <ActionItemCard key={action.id} item={action} today={today} />
          ))
        }
      </Loaded>
    </Section>
  );
}
