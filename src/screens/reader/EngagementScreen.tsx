import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/common/Banner';
import { Hero } from '@components/common/Hero';
import { LiveList } from '@components/common/LiveList';
import { RowCard } from '@components/common/RowCard';
import { Chips } from '@components/inputs/Chips';
import type { Paper, Version } from '@domain/documents/records';
import { totalOf } from '@domain/reader/book';
import { readersOf } from '@domain/reader/engagement';
import { useColleagues } from '@hooks/useDirectory';
import { usePaper, useVersions } from '@hooks/usePapers';
import { useIsAdmin, useUserId } from '@hooks/useSession';
import { useViewEvents } from '@hooks/useViewEvents';
import { PersonAvatar } from '@screens/account/PersonAvatar';
import { Page } from '@screens/shared/Page';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { ScreenProps } from '@typings/routes';
import { dotted } from '@utils/dotted';
import { allLive, mapLive } from '@utils/live';
import { engagementRow } from './engagement/engagementRow';

type ReadersProps = { paper: Paper; versions: Version[] };

function Readers({ paper, versions }: ReadersProps): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const userId = useUserId();
  const [versionId, setVersionId] = useState<string>();
  const version =
    versions.find(({ id }) => id === (versionId ?? paper.currentVersionId)) ??
    versions[0];
  const { pageCount } = version;
  const readers = mapLive(
    allLive({
      people: useColleagues(),
      events: useViewEvents(paper.id, isAdmin ? 'everyone' : 'mine'),
    }),
    found =>
      readersOf(version, { ...found, paper, versions }).filter(
        ({ id }) => isAdmin || id === userId,
      ),
  );

  const opened = (readers.data ?? []).flatMap(({ reading }) =>
    reading ? [{ pagesRead: reading.pages.length, pageCount }] : [],
  );
  const figures = readers.data && [
    { label: t('reader.engagement.opened'), value: opened.length },
    {
      label: t('reader.engagement.waiting'),
      value: readers.data.length - opened.length,
    },
    {
      label: t('reader.engagement.average'),
      value: t('reader.percent', { percent: totalOf(opened).percent }),
    },
  ];
  const header = (
    <>
      <Hero
        title={paper.title}
        subtitle={dotted(
          t('common.version', { version: version.version }),
          t('common.pages', { count: pageCount }),
        )}
        figures={isAdmin ? figures : undefined}
      />
      {versions.length > 1 && (
        <Chips
          label={t('reader.engagement.version')}
          options={versions.map(one => ({
            value: one.id,
            label: t('common.version', { version: one.version }),
          }))}
          chosen={[version.id]}
          onPress={setVersionId}
        />
      )}
      {!isAdmin && <Banner text={t('reader.engagement.notice')} />}
    </>
  );

  return (
    <LiveList
      live={readers}
      header={header}
      empty={{ icon: Users, title: t('reader.engagement.nobody') }}
      renderItem={({ person, ...engagement }) => (
        <RowCard
          testID="reader"
          title={person.fullName}
          leading={<PersonAvatar userId={person.userId} card={person} />}
          {...engagementRow(engagement, pageCount)}
        />
      )}
    />
  );
}

/** Who has read a paper. A member sees only their own reading. */
export function EngagementScreen({
  route: { params },
}: ScreenProps<'Engagement'>): ReactElement {
  const { t } = useTranslation();
  const title = t(
    useIsAdmin() ? 'reader.engagement.title' : 'reader.engagement.mine',
  );
  const loaded = mapLive(
    allLive({
      paper: usePaper(params.documentId),
      versions: useVersions(params.documentId),
    }),
    ({ paper, versions }) =>
      paper && versions.length > 0 ? { paper, versions } : null,
  );
  return (
    <PageWhenLoaded title={title} live={loaded}>
      {found => (
        <Page title={title}>
          <Readers {...found} />
        </Page>
      )}
    </PageWhenLoaded>
  );
}
