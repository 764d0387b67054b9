import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/buttons/Button';
import { Loaded } from '@components/common/Loaded';
import { Text } from '@components/common/Text';
import type { Folder } from '@domain/documents/records';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useNewestPapers } from '@hooks/usePapers';
import { FolderRow } from './FolderRow';
import { PaperCard } from './PaperPanes';
import { Tray } from './Tray';

const SHOWN = 4;
/** A preview that is loading takes a full one's room, so the list asks only for the folders that fit. */
const ROOM_UNDER_SPINNER = { height: 250 };

export type FolderPreviewProps = { folder: Folder; subfolders: Folder[] };

/** A top-level folder over its first subfolders and newest papers. */
export function FolderPreview({
  folder,
  subfolders,
}: FolderPreviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const newest = useNewestPapers(SHOWN + 1, folder.id);
  const most = Math.max(subfolders.length, newest.data?.length ?? 0);
  return (
    <Tray head={<FolderRow folder={folder} />}>
      {subfolders.slice(0, SHOWN).map(subfolder => (
        <FolderRow key={subfolder.id} folder={subfolder} />
      ))}
      <Loaded compact live={newest}>
        {papers =>
          papers
            .slice(0, SHOWN)
            .map(paper => <PaperCard key={paper.id} paper={paper} />)
        }
      </Loaded>
      {newest.status === 'loading' && <View style={ROOM_UNDER_SPINNER} />}
      {newest.data && most === 0 && (
        <Text variant="detail" color="secondary" align="center">
          {t('documents.folders.empty')}
        </Text>
      )}
      {most > SHOWN && (
        <Button
          compact
          variant="bare"
          label={t('common.seeAll')}
          spokenLabel={t('documents.folders.seeAll', { name: folder.name })}
          onPress={() => navigation.push('Folder', { folderId: folder.id })}
        />
      )}
    </Tray>
  );
}
