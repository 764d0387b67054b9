import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { SwitchField } from '@components/inputs/SwitchField';
import { TextField } from '@components/inputs/TextField';
import {
  annotationForm,
  asDeleted,
  COLORS_OF,
} from '@domain/reader/annotations';
import type { Annotation } from '@domain/reader/records';
import { useTask } from '@hooks/useAction';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { FormSheet } from '@screens/shared/FormSheet';
import { Swatches } from '../tray/Swatches';
import { titleOf } from './labels';
import { Quotation } from './Quotation';

export type AnnotationSheetProps = {
  annotation: Annotation;
  /** False for a note that is only being written. */
  saved: boolean;
  onSave(annotation: Annotation): Promise<void>;
  onClose(): void;
};

export function AnnotationSheet({
  annotation,
  saved,
  onSave,
  onClose,
}: AnnotationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { run } = useTask();
  const { kind, text, color, shared } = annotation;
  const form = useSchemaForm({
    schema: annotationForm,
    defaults: { kind, text: text ?? '', color, shared },
    save: (_typed, edited) => onSave({ ...annotation, ...edited }),
    onSaved: onClose,
  });
  const { field } = useController({ control: form.control, name: 'color' });

  const remove = (): Promise<boolean> =>
    run(() => onSave(asDeleted(annotation)).then(onClose), {
      ask: {
        title: t('reader.notes.deleteQuestion'),
        message: t('reader.notes.deleteMessage'),
        confirmLabel: t('common.delete'),
        destructive: true,
      },
    });

  return (
    <FormSheet
      title={titleOf(annotation)}
      form={form}
      onClose={onClose}
      secondary={
        saved && (
          <Button
            variant="redOutlined"
            label={t('common.delete')}
            onPress={remove}
          />
        )
      }
    >
      <Quotation annotation={{ ...annotation, color: field.value }} lines={4} />
      <TextField
        control={form.control}
        name="text"
        kind="paragraph"
        label={t('reader.notes.text')}
        autoFocus={!saved}
      />
      <Swatches
        look={kind === 'ink' ? 'ink' : 'marker'}
        colors={COLORS_OF[kind]}
        value={field.value}
        onChange={field.onChange}
      />
      <SwitchField
        control={form.control}
        name="shared"
        label={t('reader.notes.share')}
        hint={t('reader.notes.shareHint')}
      />
    </FormSheet>
  );
}
