import { useMemo, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@components/inputs/FieldFrame';
import { PickerField } from '@components/inputs/PickerField';
import { folderPaths } from '@domain/documents/folderTree';
import { useFolders } from '@hooks/usePapers';

export type FolderFieldProps<Values extends FieldValues> = Pick<
  FieldProps<Values>,
  'control' | 'name'
> & {
  /** Chooses where this folder goes, which may be the top level but not inside itself. */
  parentOf?: string;
};

export function FolderField<Values extends FieldValues>({
  parentOf,
  ...field
}: FolderFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const folders = useFolders().data;
  const paths = useMemo(
    () => folderPaths((folders ?? []).filter(({ id }) => id !== parentOf)),
    [folders, parentOf],
  );
  return (
    <PickerField
      {...field}
      label={t(`documents.folders.${parentOf ? 'inside' : 'label'}`)}
      placeholder={t('documents.folders.first')}
      options={[
        ...(parentOf ? [{ value: '', label: t('documents.folders.top') }] : []),
        ...paths.map(({ id, path }) => ({ value: id, label: path })),
      ]}
    />
  );
}
