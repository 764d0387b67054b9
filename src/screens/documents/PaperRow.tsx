import FileLock from 'lucide-react-native/icons/file-lock';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@components/buttons/IconButton';
import { Row } from '@components/common/Row';
import { Tag } from '@components/common/Tag';
import type { Paper } from '@domain/documents/records';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { formatFileSize } from '@utils/fileSize';
import { usePaperStatus } from './usePaperStatus';

const TONES = { withdrawn: 'red', held: 'grey', new: 'gold' } as const;

export type PaperRowProps = {
  paper: Paper;
  /** In place of opening the paper, where its details show beside the list. */
  onChoose?(documentId: string): void;
};

/** A bare row, for a `RowGroup` or a flush `Card`. */
export function PaperRow({ paper, onChoose }: PaperRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = usePaperStatus(paper);
  const { id: documentId, title } = paper;
  if (status === 'recused')
    return (
      <Row
        compact
        icon={Lock}
        tone="grey"
        title={title}
        detail={t('documents.notes.recused')}
      />
    );

  const isRestricted = paper.accessCommitteeIds.length > 0;
  const facts = [
    t('common.version', { version: paper.currentVersion }),
    formatFileSize(paper.sizeBytes),
    ...(isRestricted ? [t('documents.restricted')] : []),
  ];
  return (
    <Row
      compact
      testID="paper"
      icon={isRestricted ? FileLock : FileText}
      title={title}
      detail={facts.join(' · ')}
      tag={
        status && (
          <Tag tone={TONES[status]} label={t(`documents.status.${status}`)} />
        )
      }
      onPress={() =>
        onChoose
          ? onChoose(documentId)
          : navigation.navigate('Viewer', { documentId })
      }
      control={
        !onChoose && (
          <IconButton
            icon={Info}
            label={t('documents.detailsOf', { title })}
            onPress={() => navigation.navigate('Paper', { documentId })}
          />
        )
      }
    />
  );
}
