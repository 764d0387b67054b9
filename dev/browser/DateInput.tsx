import type { ReactElement } from 'react';
import { colorSchemes } from '@theme/colors';
import { useColors } from '@theme/ThemeProvider';
import type { DateInputProps } from '@typings/platform';

export function DateInput({
  mode,
  label,
  value,
  onChange,
}: DateInputProps): ReactElement {
  const colors = useColors();
  const look = {
    color: colors.text,
    colorScheme: colors === colorSchemes.dark ? 'dark' : 'light',
  };
  return (
    <input
      className="date-input"
      type={mode}
      aria-label={label}
      value={value}
      onChange={event => onChange(event.target.value)}
      style={look}
    />
  );
}
