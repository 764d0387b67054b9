import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@components/inputs/TextField';
import {
  createFolder,
  editFolder,
  folderForm,
} from '@domain/documents/contracts';
import type { Folder } from '@domain/documents/records';
import { useAction } from '@hooks/useAction';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useMembership } from '@hooks/useSession';
import { FormSheet } from '@screens/shared/FormSheet';
import { FolderField } from './FolderField';

export type FolderSheetProps = {
  /** Without an id, the folder is a new one. */
  folder: Partial<Folder>;
  onClose(): void;
};

export function FolderSheet({
  folder: { id, name, parentId },
  onClose,
}: FolderSheetProps): ReactElement {
  const { t } = useTranslation();
  const { boardId } = useMembership();
  const create = useAction(createFolder);
  const edit = useAction(editFolder);
  const form = useSchemaForm({
    schema: folderForm,
    defaults: { name: name ?? '', parentId: parentId ?? '' },
    save: (values): Promise<unknown> =>
      id ? edit({ ...values, folderId: id }) : create({ ...values, boardId }),
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={t(id ? 'documents.renameOrMove' : 'documents.folders.create')}
      form={form}
      onClose={onClose}
    >
      <TextField
        autoFocus
        control={form.control}
        name="name"
        label={t('documents.folders.name')}
        hint={t('documents.folders.nameHint')}
        onSubmitEditing={form.submit}
      />
      {id ? (
        <FolderField control={form.control} name="parentId" parentOf={id} />
      ) : null}
    </FormSheet>
  );
}
