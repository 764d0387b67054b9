import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveList } from '@components/common/LiveList';
import { foldersIn } from '@domain/documents/folderTree';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useFolders } from '@hooks/usePapers';
import { useIsAdmin } from '@hooks/useSession';
import { TabPage } from '@screens/shared/TabPage';
import { mapLive } from '@utils/live';
import { FolderPreview } from './folders/FolderPreview';
import { FolderSheet } from './folders/FolderSheet';
import { PaperPanes } from './folders/PaperPanes';
import { UploadButton } from './upload/UploadButton';

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const folders = useFolders();
  const [creating, setCreating] = useState(false);
  return (
    <TabPage
      title={t('common.tabs.Documents')}
      actions={[
        isAdmin && {
          icon: FolderPlus,
          label: t('documents.folders.create'),
          onPress: () => setCreating(true),
        },
        {
          icon: Search,
          label: t('common.search'),
          onPress: () => navigation.navigate('Search'),
        },
      ]}
    >
      <PaperPanes>
        <LiveList
          live={mapLive(folders, all => foldersIn(all, null))}
          empty={{
            icon: FolderOpen,
            title: t('documents.empty.title'),
            hint: t(`documents.empty.${isAdmin ? 'adminHint' : 'hint'}`),
          }}
          renderItem={folder => (
            <FolderPreview
              folder={folder}
              subfolders={foldersIn(folders.data ?? [], folder.id)}
            />
          )}
        />
        <UploadButton />
      </PaperPanes>
      {creating && (
        <FolderSheet folder={{}} onClose={() => setCreating(false)} />
      )}
    </TabPage>
  );
}
