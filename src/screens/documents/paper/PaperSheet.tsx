import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@components/inputs/TextField';
import { editPaper } from '@domain/documents/contracts';
import type { Paper } from '@domain/documents/records';
import { useAction } from '@hooks/useAction';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { FormSheet } from '@screens/shared/FormSheet';
import { FolderField } from '../folders/FolderField';
import { MeetingField } from '../MeetingField';

export type PaperSheetProps = { paper: Paper; onClose(): void };

export function PaperSheet({ paper, onClose }: PaperSheetProps): ReactElement {
  const { t } = useTranslation();
  const { id, title, folderId, meetingId, minutesAccess } = paper;
  const form = useSchemaForm({
    schema: editPaper.input,
    shared: true,
    defaults: { documentId: id, title, folderId, meetingId: meetingId ?? '' },
    save: useAction(editPaper),
    onSaved: onClose,
  });
  const { control } = form;
  return (
    <FormSheet
      title={t(minutesAccess ? 'documents.move' : 'documents.renameOrMove')}
      form={form}
      onClose={onClose}
    >
      {!minutesAccess && (
        <TextField
          control={control}
          name="title"
          label={t('documents.title')}
        />
      )}
      <FolderField control={control} name="folderId" />
      {!minutesAccess && <MeetingField control={control} name="meetingId" />}
    </FormSheet>
  );
}
