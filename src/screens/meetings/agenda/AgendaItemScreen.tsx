import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/common/Banner';
import { Hero } from '@components/common/Hero';
import { Loaded } from '@components/common/Loaded';
import { RowGroup } from '@components/common/RowGroup';
import { Scroller } from '@components/common/Scroller';
import { Section } from '@components/common/Section';
import { formatSlot } from '@domain/meetings/timetable';
import { useCanEditAgenda } from '@hooks/useAgenda';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { usePapersById } from '@hooks/usePapers';
import { MeetingActionsSection } from '@screens/actionItems/MeetingActionsSection';
import { ItemDecisionsSection } from '@screens/decisions/ItemDecisionsSection';
import { ThreadRow } from '@screens/discussion/ThreadRow';
import { PaperRow } from '@screens/documents/PaperRow';
import { Page } from '@screens/shared/Page';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { ScreenProps } from '@typings/routes';
import type { TimelineRowProps } from './TimelineRow';
import { useMeetingWithAgenda } from './useMeetingWithAgenda';
import { usePresenterName, usePresenterWarning } from './usePresenter';

function ItemPage({ meeting, items, item }: TimelineRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = useCanEditAgenda(meeting);
  const presenter = usePresenterName(item);
  const warning = usePresenterWarning(meeting, item);
  const papers = usePapersById(item.documentIds);
  const edit = {
    icon: Pencil,
    label: t('meetings.item.edit'),
    onPress: () =>
      navigation.navigate('AgendaItemEditor', {
        meetingId: meeting.id,
        agendaItemId: item.id,
      }),
  };

  return (
    <Page
      title={t('meetings.item.place', {
        position: item.position,
        total: items.length,
      })}
      subtitle={meeting.title}
      actions={[canEdit && edit]}
    >
      <Scroller>
        <Hero
          status={t(`meetings.agenda.status.${item.status}`)}
          title={item.title}
          facts={[
            { icon: Clock, text: formatSlot(meeting, items, item) },
            {
              icon: Presentation,
              text:
                presenter &&
                t('meetings.item.presentedBy', { name: presenter }),
            },
          ]}
        />
        {warning ? <Banner tone="gold" text={warning} /> : null}
        <Section title={t('meetings.item.papers')}>
          <Loaded
            compact
            live={papers}
            empty={{ icon: FileText, title: t('meetings.item.noPapers') }}
          >
            {linked => (
              <RowGroup>
                {linked.map(paper => (
                  <PaperRow key={paper.id} paper={paper} />
                ))}
              </RowGroup>
            )}
          </Loaded>
        </Section>
        <ThreadRow subjectType="agendaItem" subjectId={item.id} />
        <ItemDecisionsSection meeting={meeting} item={item} />
        <MeetingActionsSection meeting={meeting} item={item} />
      </Scroller>
    </Page>
  );
}

export function AgendaItemScreen({
  route,
}: ScreenProps<'AgendaItem'>): ReactElement {
  const { t } = useTranslation();
  return (
    <PageWhenLoaded
      title={t('meetings.item.title')}
      live={useMeetingWithAgenda(route.params)}
    >
      {({ item, ...agenda }) => item && <ItemPage {...agenda} item={item} />}
    </PageWhenLoaded>
  );
}
