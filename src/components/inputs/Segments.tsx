import type { ReactElement } from 'react';
import { Tappable } from '@components/buttons/Tappable';
import { Inline } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { corners } from '@theme/radius';
import { space } from '@theme/spacing';
import { themedStyles } from '@theme/ThemeProvider';

export type SegmentsProps<Value> = {
  label: string;
  options: { value: Value; label: string; count?: number | string }[];
  value: Value;
  onChange(value: Value): void;
};

/** The segmented filter above a list. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Inline
      wrap
      gap="none"
      align="stretch"
      role="radiogroup"
      aria-label={label}
      style={styles.track}
    >
      {options.map(option => {
        const on = option.value === value;
        const color = on ? 'onStrong' : 'secondary';
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={on}
            onPress={() => onChange(option.value)}
            style={[styles.segment, on && styles.on]}
          >
            <Text variant="detailStrong" color={color} align="center">
              {option.label}
            </Text>
            {option.count === undefined ? null : (
              <Text variant="caption" color={color}>
                {option.count}
              </Text>
            )}
          </Tappable>
        );
      })}
    </Inline>
  );
}

const useStyles = themedStyles(colors => ({
  track: { borderRadius: corners.button, backgroundColor: colors.navyTint },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
    borderRadius: corners.button,
    borderWidth: 3,
    borderColor: colors.navyTint,
  },
  on: { backgroundColor: colors.strong },
}));
