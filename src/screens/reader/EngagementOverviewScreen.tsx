import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveList } from '@components/common/LiveList';
import { Loaded } from '@components/common/Loaded';
import { RowCard } from '@components/common/RowCard';
import { Section } from '@components/common/Section';
import { formatInstant } from '@domain/time';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useEngagementSubjects } from '@hooks/useViewEvents';
import { BoardPage } from '@screens/shared/BoardPage';
import { dotted } from '@utils/dotted';

/** The way to the engagement of the coming meetings, and of each paper. */
export function EngagementOverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { meetings, papers } = useEngagementSubjects();

  const header = (
    <>
      <Section title={t('reader.preparation.title')}>
        <Loaded
          compact
          live={meetings}
          empty={{
            icon: ChartColumn,
            title: t('reader.engagement.noMeetings'),
          }}
        >
          {coming =>
            coming.map(({ id, title, startAt }) => (
              <RowCard
                key={id}
                icon={ChartColumn}
                tone="gold"
                title={title}
                detail={formatInstant(startAt, 'weekdayDate')}
                onPress={() => navigate('Preparation', { meetingId: id })}
              />
            ))
          }
        </Loaded>
      </Section>
      <Section title={t('reader.engagement.papers')} />
    </>
  );

  return (
    <BoardPage title={t('reader.engagement.title')}>
      <LiveList
        live={papers.list}
        onEndReached={papers.loadMore}
        header={header}
        empty={{
          icon: FileText,
          title: t('reader.book.empty'),
          hint: t('reader.engagement.noPapersHint'),
        }}
        renderItem={paper => (
          <RowCard
            compact
            icon={FileText}
            title={paper.title}
            detail={dotted(
              t('common.version', { version: paper.currentVersion }),
              formatInstant(paper.publishedAt, 'date'),
            )}
            onPress={() => navigate('Engagement', { documentId: paper.id })}
          />
        )}
      />
    </BoardPage>
  );
}
