import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Tappable } from '@components/buttons/Tappable';
import { Icon, type Glyph } from '@components/common/Icon';
import { Inline } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { corners } from '@theme/radius';
import { space } from '@theme/spacing';
import { themedStyles } from '@theme/ThemeProvider';

export type Option<Value> = {
  value: Value;
  label: string;
  detail?: string;
  icon?: Glyph;
};

export type ChipsProps<Value> = {
  label: string;
  options: Option<Value>[];
  chosen: Value[];
  onPress(value: Value): void;
  multiple?: boolean;
  /** The chips share the row's width. */
  fill?: boolean;
  disabled?: boolean;
};

export function toggled<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}

export function Chips<Value>({
  label,
  options,
  chosen,
  onPress,
  multiple,
  fill,
  disabled,
}: ChipsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Inline wrap role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map(option => {
        const on = chosen.includes(option.value);
        const glyph = on ? Check : option.icon;
        return (
          <Tappable
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={on}
            disabled={disabled}
            onPress={() => onPress(option.value)}
            style={[styles.chip, fill && styles.fill, on && styles.on]}
          >
            {glyph && (
              <Icon
                glyph={glyph}
                size={15}
                color={on ? 'goldText' : 'secondary'}
              />
            )}
            <Text variant="detailStrong" color={on ? 'text' : 'secondary'}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Inline>
  );
}

const useStyles = themedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corners.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  fill: { flexGrow: 1 },
  on: { backgroundColor: colors.goldTint, borderColor: colors.goldDeep },
}));
