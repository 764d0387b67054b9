import Printer from 'lucide-react-native/icons/printer';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@components/modals/MenuSheet';
import { exportRegister } from '@domain/decisions/contracts';
import { useAction, type Task } from '@hooks/useAction';
import { usePlatform } from '@hooks/usePlatform';
import { useMembership } from '@hooks/useSession';

const FORMATS = [
  { format: 'pdf', icon: Printer },
  { format: 'csv', icon: Table },
] as const;

/** The task belongs to the screen, since the sheet closes before the file is ready. */
export type RegisterExportSheetProps = { task: Task; onClose(): void };

export function RegisterExportSheet({
  task,
  onClose,
}: RegisterExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { boardId } = useMembership();
  const { share } = usePlatform();
  const fileOf = useAction(exportRegister);
  return (
    <MenuSheet
      title={t('decisions.export.action')}
      onClose={onClose}
      items={FORMATS.map(({ format, icon }) => ({
        icon,
        label: t(`decisions.export.${format}`),
        onPress: () => task.run(() => fileOf({ boardId, format }).then(share)),
      }))}
    />
  );
}
