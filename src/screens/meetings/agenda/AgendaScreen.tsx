import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Scroller } from '@components/common/Scroller';
import { useTask } from '@hooks/useAction';
import { useCanEditAgenda, useRefreshAgenda } from '@hooks/useAgenda';
import { Page } from '@screens/shared/Page';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { ScreenProps } from '@typings/routes';
import { AgendaSummary } from './AgendaSummary';
import { EditableAgenda } from './EditableAgenda';
import { Timeline, type TimelineProps } from './Timeline';
import { useMeetingWithAgenda } from './useMeetingWithAgenda';

function Agenda({ meeting, items }: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const { run, busy } = useTask();
  const refresh = useRefreshAgenda(meeting.id);
  const canEdit = useCanEditAgenda(meeting);
  return (
    <Page
      title={t('meetings.agenda.title')}
      subtitle={meeting.title}
      actions={[
        {
          icon: RefreshCw,
          label: t('meetings.agenda.refresh'),
          disabled: busy,
          onPress: () => run(refresh, { done: t('meetings.agenda.refreshed') }),
        },
      ]}
    >
      {canEdit ? (
        <EditableAgenda meeting={meeting} items={items} />
      ) : (
        <Scroller>
          <AgendaSummary meeting={meeting} items={items} />
          <Timeline meeting={meeting} items={items} />
        </Scroller>
      )}
    </Page>
  );
}

export function AgendaScreen({ route }: ScreenProps<'Agenda'>): ReactElement {
  const { t } = useTranslation();
  return (
    <PageWhenLoaded
      title={t('meetings.agenda.title')}
      live={useMeetingWithAgenda(route.params)}
    >
      {({ meeting, items }) => <Agenda meeting={meeting} items={items} />}
    </PageWhenLoaded>
  );
}
