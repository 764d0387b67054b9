import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { ErrorText } from '@components/common/ErrorText';
import { Stack } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { corners } from '@theme/radius';
import { space } from '@theme/spacing';
import { themedStyles } from '@theme/ThemeProvider';
import { useFaultRef } from './FieldScroller';

/** What every field of a form takes. */
export type FieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
};

export type FieldFrameProps = {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
  name?: string;
};

/** A field's label above it, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
  name,
}: FieldFrameProps): ReactElement {
  const frame = useFaultRef(Boolean(error));
  return (
    <Stack ref={frame} gap="sm" testID={name && `field-${name}`}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {children}
      <ErrorText message={error} />
      {hint && !error ? (
        <Text variant="detail" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export const useFieldStyles = themedStyles(colors => ({
  box: {
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: corners.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  choice: { paddingVertical: 6 },
  invalid: { borderColor: colors.redText },
}));
