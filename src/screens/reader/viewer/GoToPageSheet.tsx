import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@components/buttons/Button';
import { TextField } from '@components/inputs/TextField';
import { Sheet } from '@components/modals/Sheet';
import { wholeNumber } from '@domain/fields';
import type { ReadingPlace } from '@hooks/useReadingPlace';
import { useSchemaForm } from '@hooks/useSchemaForm';

export type GoToPageSheetProps = { place: ReadingPlace; onClose(): void };

export function GoToPageSheet({
  place,
  onClose,
}: GoToPageSheetProps): ReactElement {
  const { t } = useTranslation();
  const { pageCount } = place.version;
  const form = useSchemaForm({
    schema: z.object({ page: wholeNumber(1, pageCount) }),
    defaults: { page: '' },
    save: async (_typed, { page }) => place.goToPage(page),
    onSaved: onClose,
  });
  return (
    <Sheet
      title={t('reader.viewer.goToPage')}
      onClose={onClose}
      footer={<Button label={t('reader.viewer.go')} onPress={form.submit} />}
    >
      <TextField
        control={form.control}
        name="page"
        kind="number"
        autoFocus
        label={t('reader.viewer.pageNumber')}
        hint={t('reader.viewer.pageRange', { pageCount })}
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
