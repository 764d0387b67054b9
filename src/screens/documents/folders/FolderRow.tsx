import FolderIcon from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { RowCard } from '@components/common/RowCard';
import type { Folder } from '@domain/documents/records';
import { useAppNavigation } from '@hooks/useAppNavigation';

export type FolderRowProps = { folder: Folder };

export function FolderRow({ folder }: FolderRowProps): ReactElement {
  const navigation = useAppNavigation();
  const isTopLevel = folder.parentId === null;
  return (
    <RowCard
      icon={FolderIcon}
      tone="gold"
      title={folder.name}
      stripe={isTopLevel ? 'gold' : undefined}
      compact={!isTopLevel}
      onPress={() => navigation.push('Folder', { folderId: folder.id })}
    />
  );
}
