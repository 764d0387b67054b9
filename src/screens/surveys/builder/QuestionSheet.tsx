import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '@components/inputs/ChipsField';
import { SwitchField } from '@components/inputs/SwitchField';
import { TextField } from '@components/inputs/TextField';
import { questionForm, type QuestionForm } from '@domain/surveys/contracts';
import { QUESTION_TYPES, SCALE_POINTS } from '@domain/surveys/records';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { FormSheet } from '@screens/shared/FormSheet';

export type QuestionSheetProps = {
  question: QuestionForm;
  onKeep(question: QuestionForm): void;
  onClose(): void;
};

export function QuestionSheet({
  question,
  onKeep,
  onClose,
}: QuestionSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: questionForm,
    defaults: question,
    save: async edited => onKeep(edited),
    onSaved: onClose,
  });
  const { control } = form;
  const type = form.watch('type');
  return (
    <FormSheet
      title={t(question.prompt ? 'common.edit' : 'surveys.builder.addQuestion')}
      form={form}
      saveLabel={t('common.done')}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="prompt"
        kind="paragraph"
        label={t('surveys.builder.question')}
      />
      <ChipsField
        control={control}
        name="type"
        label={t('surveys.builder.type')}
        options={QUESTION_TYPES.map(value => ({
          value,
          label: t(`surveys.builder.types.${value}`),
        }))}
      />
      {type === 'scale' && (
        <TextField
          control={control}
          name="lowLabel"
          label={t('surveys.builder.scaleEnd', { point: 1 })}
        />
      )}
      {type === 'scale' && (
        <TextField
          control={control}
          name="highLabel"
          label={t('surveys.builder.scaleEnd', { point: SCALE_POINTS.length })}
        />
      )}
      {(type === 'single' || type === 'multiple') && (
        <TextField
          control={control}
          name="choices"
          kind="paragraph"
          label={t('surveys.builder.choices')}
          hint={t('surveys.builder.choicesHint')}
        />
      )}
      <SwitchField
        control={control}
        name="required"
        label={t('surveys.builder.required')}
      />
    </FormSheet>
  );
}
