import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldProps } from './FieldFrame';
import { SwitchRow } from './SwitchRow';

export type SwitchFieldProps<Values extends FieldValues> =
  FieldProps<Values> & { disabled?: boolean };

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...row
}: SwitchFieldProps<Values>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      {...row}
      value={Boolean(field.value)}
      onChange={field.onChange}
    />
  );
}
