import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '@theme/colors';
import { corners } from '@theme/radius';
import { useColors } from '@theme/ThemeProvider';

export type MeterProps = {
  /** From 0 to 1. */
  fraction: number;
  /** For screen readers. */
  label: string;
  tone?: Tone;
  onNavy?: boolean;
};

/** A progress bar. */
export function Meter({
  fraction,
  label,
  tone = 'gold',
  onNavy,
}: MeterProps): ReactElement {
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        styles.bar,
        { backgroundColor: onNavy ? colors.glass : colors.navyTint },
      ]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[TONES[tone].solid] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 7, borderRadius: corners.round },
});
