import { FlashList } from '@shopify/flash-list';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ADD_BUTTON_CLEARANCE } from '@components/buttons/AddButton';
import { Column } from '@components/common/Layout';
import { Loaded } from '@components/common/Loaded';
import { RowCard } from '@components/common/RowCard';
import { foldersIn, pathText } from '@domain/documents/folderTree';
import type { Folder, Paper } from '@domain/documents/records';
import { useFolderPapers } from '@hooks/usePapers';
import { useIsAdmin } from '@hooks/useSession';
import { space } from '@theme/spacing';
import { FolderRow } from './FolderRow';
import { PaperCard } from './PaperPanes';
import { Tray } from './Tray';

export type FolderContentsProps = { folder: Folder; folders: Folder[] };

export function FolderContents({
  folder,
  folders,
}: FolderContentsProps): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const { list, loadMore } = useFolderPapers(folder.id);
  const subfolders = foldersIn(folders, folder.id);
  const empty = {
    icon: FolderOpen,
    title: t('documents.folders.empty'),
    hint: t(`documents.empty.${isAdmin ? 'adminHint' : 'hint'}`),
  };
  const card = (
    <RowCard
      icon={FolderOpen}
      tone="gold"
      stripe="gold"
      title={folder.name}
      detail={pathText(folders, folder.parentId)}
    />
  );
  return (
    <FlashList<Folder | Paper>
      data={[...subfolders, ...(list.data ?? [])]}
      keyExtractor={item => item.id}
      getItemType={item => ('title' in item ? 'paper' : 'folder')}
      ListHeaderComponent={
        <Column style={styles.joined}>
          <Tray head={card} continues />
        </Column>
      }
      renderItem={({ item }) => (
        <Column style={styles.joined}>
          <Tray continues>
            {'title' in item ? (
              <PaperCard paper={item} />
            ) : (
              <FolderRow folder={item} />
            )}
          </Tray>
        </Column>
      )}
      ListFooterComponent={
        <Column style={styles.joined}>
          <Tray>
            <Loaded
              live={list}
              empty={subfolders.length === 0 ? empty : undefined}
            >
              {() => null}
            </Loaded>
          </Tray>
        </Column>
      }
      onEndReached={loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.page, paddingBottom: ADD_BUTTON_CLEARANCE },
  joined: { paddingTop: 0, paddingBottom: 0 },
});
