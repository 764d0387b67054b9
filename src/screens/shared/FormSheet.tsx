import type { ReactElement, ReactNode } from 'react';
import { Sheet } from '@components/modals/Sheet';
import { useConfirmDiscard } from '@hooks/useLeaveGuard';
import { SaveBar, type SaveBarProps } from './SaveBar';

export type FormSheetProps = SaveBarProps & {
  title: string;
  onClose(): void;
  children: ReactNode;
};

/** A short form in a sheet. Closing it with changes asks first. */
export function FormSheet({
  title,
  onClose,
  children,
  ...saveBar
}: FormSheetProps): ReactElement {
  const confirmDiscard = useConfirmDiscard();
  async function close(): Promise<void> {
    if (!saveBar.form.unsaved || (await confirmDiscard())) onClose();
  }
  return (
    <Sheet
      title={title}
      tries={saveBar.form.tries}
      onClose={close}
      footer={<SaveBar {...saveBar} />}
    >
      {children}
    </Sheet>
  );
}
