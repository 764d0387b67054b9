import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chips, toggled, type ChipsProps } from './Chips';
import { FieldFrame, type FieldProps } from './FieldFrame';

export type ChipsFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Pick<ChipsProps<unknown>, 'options' | 'multiple' | 'fill' | 'disabled'>;

/** A choice among a few options, all in view. With `multiple`, its value is a list. */
export function ChipsField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...chips
}: ChipsFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const chosen: unknown[] = chips.multiple ? field.value : [field.value];
  return (
    <FieldFrame
      name={name}
      label={label}
      hint={hint}
      error={fieldState.error?.message}
    >
      <Chips
        {...chips}
        label={label}
        chosen={chosen}
        onPress={value =>
          field.onChange(chips.multiple ? toggled(chosen, value) : value)
        }
      />
    </FieldFrame>
  );
}
