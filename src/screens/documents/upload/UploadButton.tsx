import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@components/buttons/AddButton';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useIsAdmin } from '@hooks/useSession';

export type UploadButtonProps = { folderId?: string };

export function UploadButton({ folderId }: UploadButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    useIsAdmin() && (
      <AddButton
        icon={Upload}
        label={t('documents.upload.title')}
        onPress={() => navigation.navigate('Upload', { folderId })}
      />
    )
  );
}
