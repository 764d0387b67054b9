import BookOpenText from 'lucide-react-native/icons/book-open-text';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@components/common/Card';
import { Hero } from '@components/common/Hero';
import { LiveList } from '@components/common/LiveList';
import { Row } from '@components/common/Row';
import { RowCard } from '@components/common/RowCard';
import { RowGroup } from '@components/common/RowGroup';
import { Tag } from '@components/common/Tag';
import { Text } from '@components/common/Text';
import { Sheet } from '@components/modals/Sheet';
import type { Meeting } from '@domain/meetings/records';
import {
  canRemindFor,
  preparationFor,
  PREPARED_FROM_PERCENT,
  STANDINGS,
  type Preparation,
} from '@domain/reader/engagement';
import { formatInstant } from '@domain/time';
import { useColleagues, type Colleague } from '@hooks/useDirectory';
import { useMeeting } from '@hooks/useMeetings';
import { useMeetingPapers } from '@hooks/usePapers';
import { useUserId } from '@hooks/useSession';
import { useViewEventsOfEach } from '@hooks/useViewEvents';
import { PersonAvatar } from '@screens/account/PersonAvatar';
import { Page } from '@screens/shared/Page';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { ScreenProps } from '@typings/routes';
import { dotted } from '@utils/dotted';
import { allLive, mapLive } from '@utils/live';
import { engagementRow } from './engagement/engagementRow';
import { BlocksKey, PaperBlocks } from './engagement/PaperBlocks';
import { RemindButton } from './engagement/RemindButton';

const TONES = {
  prepared: 'green',
  started: 'gold',
  notStarted: 'red',
} as const;

type Line = Preparation<Colleague>;

function PersonLine({
  line: { person, papers, percent, standing },
  onPress,
}: {
  line: Line;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const earlier = papers.filter(({ readEarlier }) => readEarlier).length;
  const unopened = papers.filter(({ reading }) => !reading).length - earlier;
  return (
    <RowCard
      compact
      leading={<PersonAvatar userId={person.userId} card={person} size={38} />}
      title={person.fullName}
      tag={
        <Tag
          tone={TONES[standing]}
          label={t(`reader.preparation.standings.${standing}`)}
        />
      }
      onPress={onPress}
    >
      <PaperBlocks papers={papers} />
      <Text variant="caption" color="secondary">
        {dotted(
          t('reader.percentRead', { percent }),
          earlier > 0 && t('reader.preparation.earlier', { count: earlier }),
          unopened > 0 && t('reader.preparation.unopened', { count: unopened }),
        )}
      </Text>
    </RowCard>
  );
}

function Chart({ meeting }: { meeting: Meeting }): ReactElement {
  const { t } = useTranslation();
  const userId = useUserId();
  const papers = useMeetingPapers(meeting.id);
  const events = useViewEventsOfEach(papers.data?.map(({ id }) => id) ?? []);
  const lines = mapLive(
    allLive({ people: useColleagues(), papers, events }),
    found => preparationFor(meeting, found),
  );
  const [openId, setOpenId] = useState<string | null>(null);
  const all = lines.data ?? [];
  const open = all.find(({ id }) => id === openId);

  function reminderFor(candidates: Line[]): ReactNode {
    const people = candidates
      .filter(({ id, standing }) => standing !== 'prepared' && id !== userId)
      .map(({ person }) => person);
    return (
      people.length > 0 &&
      canRemindFor(meeting) && (
        <RemindButton meetingId={meeting.id} people={people} />
      )
    );
  }

  const figures = STANDINGS.map(standing => ({
    label: t(`reader.preparation.standings.${standing}`),
    value: all.filter(line => line.standing === standing).length,
    tone: TONES[standing],
  }));
  const header = (
    <>
      <Hero
        title={meeting.title}
        subtitle={formatInstant(meeting.startAt, 'longDate')}
        figures={lines.data && figures}
      />
      {all.length > 0 && (
        <Card>
          <BlocksKey />
          <Text variant="detail" color="secondary">
            {t('reader.preparation.key', { percent: PREPARED_FROM_PERCENT })}
          </Text>
        </Card>
      )}
    </>
  );

  return (
    <Page title={t('reader.preparation.title')} footer={reminderFor(all)}>
      <LiveList
        live={lines}
        header={header}
        empty={{
          icon: BookOpenText,
          title: t('reader.preparation.empty'),
          hint: t('reader.preparation.emptyHint'),
        }}
        renderItem={line => (
          <PersonLine line={line} onPress={() => setOpenId(line.id)} />
        )}
      />
      {open && (
        <Sheet
          title={open.person.fullName}
          onClose={() => setOpenId(null)}
          footer={reminderFor([open])}
        >
          <RowGroup>
            {open.papers.map(({ paper, ...engagement }) => (
              <Row
                key={paper.id}
                compact
                title={paper.title}
                {...engagementRow(engagement, paper.pageCount)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </Page>
  );
}

/** For administrators: who has read a meeting's board book. */
export function PreparationScreen({
  route: { params },
}: ScreenProps<'Preparation'>): ReactElement {
  const { t } = useTranslation();
  return (
    <PageWhenLoaded
      title={t('reader.preparation.title')}
      live={useMeeting(params.meetingId)}
    >
      {meeting => <Chart meeting={meeting} />}
    </PageWhenLoaded>
  );
}
