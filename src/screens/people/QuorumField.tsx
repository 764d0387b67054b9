import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@components/inputs/FieldFrame';
import { TextField } from '@components/inputs/TextField';

export type QuorumFieldProps<Values extends FieldValues> = Pick<
  FieldProps<Values>,
  'control' | 'name'
>;

export function QuorumField<Values extends FieldValues>(
  field: QuorumFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      kind="number"
      label={t('people.fields.quorum')}
      hint={t('people.fields.quorumHint')}
      placeholder={t('people.fields.majority')}
    />
  );
}
