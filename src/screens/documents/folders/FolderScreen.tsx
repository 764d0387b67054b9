import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@components/modals/MenuSheet';
import { deleteFolder } from '@domain/documents/contracts';
import type { Folder } from '@domain/documents/records';
import { useAction, useTask } from '@hooks/useAction';
import { useFolders } from '@hooks/usePapers';
import { useIsAdmin } from '@hooks/useSession';
import { Page } from '@screens/shared/Page';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { ScreenProps } from '@typings/routes';
import { mapLive } from '@utils/live';
import { UploadButton } from '../upload/UploadButton';
import { FolderContents } from './FolderContents';
import { FolderSheet } from './FolderSheet';
import { PaperPanes } from './PaperPanes';

export function FolderScreen({
  navigation,
  route,
}: ScreenProps<'Folder'>): ReactElement {
  const { t } = useTranslation();
  const { folderId } = route.params;
  const isAdmin = useIsAdmin();
  const folders = useFolders();
  const remove = useAction(deleteFolder);
  const task = useTask();
  const [menuOpen, setMenuOpen] = useState(false);
  const [edited, setEdited] = useState<Partial<Folder> | null>(null);
  const live = mapLive(
    folders,
    all => all.find(({ id }) => id === folderId) ?? null,
  );

  async function deleteIt({ name }: Folder): Promise<void> {
    const ask = {
      title: t('documents.folders.deleteTitle', { name }),
      message: t('documents.folders.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    if (await task.run(() => remove({ folderId }), { ask }))
      navigation.goBack();
  }

  return (
    <PageWhenLoaded title={t('common.tabs.Documents')} live={live}>
      {folder => (
        <Page
          title={folder.name}
          subtitle={t('common.tabs.Documents')}
          actions={[
            isAdmin && {
              icon: Ellipsis,
              label: t('common.moreActions'),
              onPress: () => setMenuOpen(true),
            },
          ]}
        >
          <PaperPanes>
            <FolderContents folder={folder} folders={folders.data ?? []} />
            <UploadButton folderId={folderId} />
          </PaperPanes>
          {menuOpen && (
            <MenuSheet
              title={folder.name}
              onClose={() => setMenuOpen(false)}
              items={[
                {
                  icon: FolderPlus,
                  label: t('documents.folders.create'),
                  onPress: () => setEdited({ parentId: folderId }),
                },
                {
                  icon: Pencil,
                  label: t('documents.renameOrMove'),
                  onPress: () => setEdited(folder),
                },
                {
                  icon: Trash,
                  label: t('documents.folders.delete'),
                  destructive: true,
                  onPress: () => deleteIt(folder),
                },
              ]}
            />
          )}
          {edited && (
            <FolderSheet folder={edited} onClose={() => setEdited(null)} />
          )}
        </Page>
      )}
    </PageWhenLoaded>
  );
}
