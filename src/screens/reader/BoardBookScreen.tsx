import BookOpenText from 'lucide-react-native/icons/book-open-text';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Hero } from '@components/common/Hero';
import { Meter } from '@components/common/Meter';
import { Row } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import { Scroller } from '@components/common/Scroller';
import { Section } from '@components/common/Section';
import { StateMessage } from '@components/common/StateMessage';
import { Text } from '@components/common/Text';
import type { Meeting } from '@domain/meetings/records';
import { paperToResume, type BoardBook } from '@domain/reader/book';
import { formatInstant } from '@domain/time';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useBoardBook } from '@hooks/useBoardBook';
import { useMeeting } from '@hooks/useMeetings';
import { useIsAdmin } from '@hooks/useSession';
import { Page } from '@screens/shared/Page';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { ScreenProps } from '@typings/routes';
import { Contents } from './book/Contents';
import { DownloadRow } from './book/DownloadRow';

function BookPage({
  meeting,
  book,
}: {
  meeting: Meeting;
  book: BoardBook;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const isAdmin = useIsAdmin();
  const meetingId = meeting.id;
  const resume = paperToResume(book);
  const open = (documentId: string): void =>
    navigate('Viewer', { documentId, meetingId });

  return (
    <Page
      title={t('reader.book.title')}
      footer={
        resume && (
          <Button
            icon={BookOpenText}
            label={t(
              book.pagesRead > 0 ? 'reader.book.resume' : 'reader.book.start',
            )}
            onPress={() => open(resume.id)}
          />
        )
      }
    >
      <Scroller>
        <Hero
          title={meeting.title}
          subtitle={formatInstant(meeting.startAt, 'longDate')}
          figures={[
            {
              label: t('reader.book.figures.papers'),
              value: book.papers.length,
            },
            { label: t('reader.book.figures.pages'), value: book.pageCount },
            {
              label: t('reader.book.figures.read'),
              value: t('reader.percent', { percent: book.percent }),
              tone: 'gold',
            },
          ]}
        >
          <Meter
            onNavy
            fraction={book.percent / 100}
            label={t('reader.book.progress')}
          />
        </Hero>
        {resume && (
          <RowGroup>
            <DownloadRow meetingId={meetingId} papers={book.papers} />
            {isAdmin && (
              <Row
                compact
                icon={ChartColumn}
                title={t('reader.preparation.title')}
                onPress={() => navigate('Preparation', { meetingId })}
              />
            )}
          </RowGroup>
        )}
        <Section title={t('reader.book.contents')}>
          {book.chapters.length > 0 ? (
            <Contents chapters={book.chapters} onOpen={open} />
          ) : (
            <StateMessage
              compact
              icon={BookOpenText}
              title={t('reader.book.empty')}
              hint={t('reader.book.emptyHint')}
            />
          )}
        </Section>
        {!isAdmin && (
          <Text variant="detail" color="secondary" align="center">
            {t('reader.engagement.notice')}
          </Text>
        )}
      </Scroller>
    </Page>
  );
}

export function BoardBookScreen({
  route: { params },
}: ScreenProps<'BoardBook'>): ReactElement {
  const title = useTranslation().t('reader.book.title');
  const book = useBoardBook(params.meetingId);
  return (
    <PageWhenLoaded title={title} live={useMeeting(params.meetingId)}>
      {meeting => (
        <PageWhenLoaded title={title} live={book}>
          {loaded => <BookPage meeting={meeting} book={loaded} />}
        </PageWhenLoaded>
      )}
    </PageWhenLoaded>
  );
}
