import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@components/buttons/IconButton';
import { ErrorText } from '@components/common/ErrorText';
import { Meter } from '@components/common/Meter';
import { Row } from '@components/common/Row';
import type { Paper } from '@domain/documents/records';
import { useBookDownload } from '@hooks/useBookDownload';
import { formatFileSize } from '@utils/fileSize';
import { downloadFailure } from '../downloadFailure';

export type DownloadRowProps = { meetingId: string; papers: Paper[] };

/** Downloads a board book with one tap, and says when it is ready offline. */
export function DownloadRow({
  meetingId,
  papers,
}: DownloadRowProps): ReactElement {
  const { t } = useTranslation();
  const { missing, missingBytes, transfer, failure, start } = useBookDownload(
    meetingId,
    papers,
  );

  if (transfer) {
    const title = t('reader.viewer.downloading', {
      percent: Math.round(transfer.fraction * 100),
    });
    return (
      <Row
        compact
        icon={CloudDownload}
        title={title}
        control={
          <IconButton
            icon={X}
            label={t('reader.book.cancelDownload')}
            onPress={transfer.cancel}
          />
        }
      >
        <Meter fraction={transfer.fraction} label={title} tone="navy" />
      </Row>
    );
  }
  if (missing.status !== 'ready')
    return (
      <Row
        compact
        icon={missing.status === 'loading' ? CloudDownload : CloudOff}
        tone="grey"
        title={t('reader.book.offlineCopy')}
        detail={t(`reader.book.unknown.${missing.status}`)}
        onPress={missing.status === 'error' ? missing.retry : undefined}
      />
    );
  const count = missing.data.length;
  if (count === 0)
    return (
      <Row
        compact
        icon={CloudCheck}
        tone="green"
        title={t('reader.book.ready')}
        detail={t('reader.book.readyHint')}
      />
    );

  const size = formatFileSize(missingBytes);
  return (
    <Row
      compact
      icon={CloudDownload}
      title={t('reader.book.download')}
      detail={
        count < papers.length
          ? t('reader.book.downloadRest', { count, size })
          : t('reader.book.downloadSize', { size })
      }
      onPress={start}
    >
      <ErrorText message={failure ? downloadFailure(failure) : null} />
    </Row>
  );
}
