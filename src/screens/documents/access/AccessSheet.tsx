import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setPaperAccess } from '@domain/documents/contracts';
import { accessForm, accessOf, choiceOf } from '@domain/documents/forms';
import type { Paper } from '@domain/documents/records';
import { useAction } from '@hooks/useAction';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { FormSheet } from '@screens/shared/FormSheet';
import { AccessFields } from './AccessFields';
import { useExposureQuestion } from './useExposureQuestion';

export type AccessSheetProps = { paper: Paper; onClose(): void };

export function AccessSheet({
  paper,
  onClose,
}: AccessSheetProps): ReactElement {
  const { t } = useTranslation();
  const setAccess = useAction(setPaperAccess);
  const exposure = useExposureQuestion();
  const form = useSchemaForm({
    schema: accessForm,
    shared: true,
    defaults: { access: choiceOf(paper) },
    save: ({ access }) =>
      exposure.askingIfNeeded(paper.title, earlierVersions =>
        setAccess({
          documentId: paper.id,
          earlierVersions,
          ...accessOf(access),
        }),
      ),
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={t('documents.access.title')}
      form={form}
      onClose={onClose}
    >
      <AccessFields control={form.control} />
      {exposure.question}
    </FormSheet>
  );
}
