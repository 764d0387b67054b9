import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PasswordBox } from './PasswordBox';
import { TextBox, type TextBoxProps } from './TextBox';

export type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Pick<TextBoxProps, 'kind' | 'placeholder' | 'autoFocus' | 'onSubmitEditing'>;

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...box
}: TextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const isPassword = box.kind === 'password' || box.kind === 'newPassword';
  const Box = isPassword ? PasswordBox : TextBox;
  return (
    <FieldFrame
      name={name}
      label={label}
      hint={hint}
      error={fieldState.error?.message}
    >
      <Box
        {...box}
        ref={field.ref}
        label={label}
        value={String(field.value ?? '')}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        invalid={fieldState.invalid}
      />
    </FieldFrame>
  );
}
