import BookOpenText from 'lucide-react-native/icons/book-open-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Meter } from '@components/common/Meter';
import { Row } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import type { Meeting } from '@domain/meetings/records';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useBoardBook } from '@hooks/useBoardBook';
import { dotted } from '@utils/dotted';
import { DownloadRow } from './book/DownloadRow';

export type BoardBookCardProps = { meeting: Meeting };

/** On a meeting's page, once it has papers that the person may read. */
export function BoardBookCard({ meeting }: BoardBookCardProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const book = useBoardBook(meeting.id).data;
  if (!book || book.papers.length === 0) return null;
  return (
    <RowGroup>
      <Row
        icon={BookOpenText}
        tone="gold"
        title={t('reader.book.title')}
        detail={dotted(
          t('common.papers', { count: book.papers.length }),
          t('common.pages', { count: book.pageCount }),
          t('reader.percentRead', { percent: book.percent }),
        )}
        onPress={() => navigate('BoardBook', { meetingId: meeting.id })}
      >
        <Meter
          fraction={book.percent / 100}
          label={t('reader.book.progress')}
        />
      </Row>
      <DownloadRow meetingId={meeting.id} papers={book.papers} />
    </RowGroup>
  );
}
