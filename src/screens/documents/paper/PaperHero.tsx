import Clock from 'lucide-react-native/icons/clock';
import Folder from 'lucide-react-native/icons/folder';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/common/Banner';
import { Hero } from '@components/common/Hero';
import { pathText } from '@domain/documents/folderTree';
import type { Paper } from '@domain/documents/records';
import { formatInstant } from '@domain/time';
import { useFolders } from '@hooks/usePapers';
import { formatFileSize } from '@utils/fileSize';
import { useAccessWording } from '../access/useAccessWording';
import { usePaperStatus } from '../usePaperStatus';

export type PaperHeroProps = { paper: Paper };

export function PaperHero({ paper }: PaperHeroProps): ReactElement {
  const { t } = useTranslation();
  const folders = useFolders().data ?? [];
  const describeAccess = useAccessWording();
  const status = usePaperStatus(paper);
  return (
    <>
      <Hero
        title={paper.title}
        status={status ? t(`documents.status.${status}`) : undefined}
        facts={[
          { icon: Folder, text: pathText(folders, paper.folderId) },
          { icon: Users, text: describeAccess(paper) },
          { icon: Clock, text: formatInstant(paper.publishedAt, 'dateTime') },
        ]}
        figures={[
          { label: t('documents.paper.version'), value: paper.currentVersion },
          { label: t('documents.paper.pages'), value: paper.pageCount },
          {
            label: t('documents.paper.size'),
            value: formatFileSize(paper.sizeBytes),
          },
        ]}
      />
      {(status === 'withdrawn' || status === 'held') && (
        <Banner tone="gold" text={t(`documents.notes.${status}`)} />
      )}
    </>
  );
}
