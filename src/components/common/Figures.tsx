import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '@components/buttons/Tappable';
import { TONES, type Tone } from '@theme/colors';
import { corners } from '@theme/radius';
import { elevation } from '@theme/shadows';
import { space } from '@theme/spacing';
import { themedStyles } from '@theme/ThemeProvider';
import { Text } from './Text';

export type Figure = {
  label: string;
  value: string | number;
  tone?: Tone;
  onPress?(): void;
};

export type FiguresProps = { figures: Figure[] };

/** The card of three figures. */
export function Figures({ figures }: FiguresProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {figures.map(({ label, value, tone = 'navy', onPress }, index) => {
        const cell = [styles.cell, index > 0 && styles.parted];
        const content = (
          <>
            <Text
              variant="heading"
              color={TONES[tone].ink}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {value}
            </Text>
            <Text
              variant="caption"
              color="secondary"
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {label}
            </Text>
          </>
        );
        return onPress ? (
          <Tappable key={label} onPress={() => onPress()} style={cell}>
            {content}
          </Tappable>
        ) : (
          <View key={label} accessible style={cell}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    flexDirection: 'row',
    paddingVertical: space.md,
    borderRadius: corners.card,
    backgroundColor: colors.card,
    boxShadow: elevation.floating,
  },
  cell: { flex: 1, justifyContent: 'flex-start', paddingHorizontal: space.xs },
  parted: { borderLeftWidth: 1, borderLeftColor: colors.hairline },
}));
