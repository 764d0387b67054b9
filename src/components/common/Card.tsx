import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Tappable } from '@components/buttons/Tappable';
import { TONES, type Tone } from '@theme/colors';
import { corners } from '@theme/radius';
import { elevation } from '@theme/shadows';
import { space } from '@theme/spacing';
import { themedStyles, useColors } from '@theme/ThemeProvider';

export type CardProps = {
  children: ReactNode;
  stripe?: Tone;
  tint?: Tone;
  /** No padding, for rows that bring their own. */
  flush?: boolean;
  /** A card that is tapped as a whole must hold no other control. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Card({
  children,
  stripe,
  tint,
  flush,
  onPress,
  style,
  testID,
}: CardProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const surface = [
    styles.card,
    !flush && styles.padded,
    tint && { backgroundColor: colors[TONES[tint].tint] },
    style,
  ];
  const content = (
    <>
      {children}
      {stripe && (
        <View
          style={[
            styles.stripe,
            { backgroundColor: colors[TONES[stripe].solid] },
          ]}
        />
      )}
    </>
  );
  return onPress ? (
    <Tappable onPress={() => onPress()} style={surface} testID={testID}>
      {content}
    </Tappable>
  ) : (
    <View style={surface} testID={testID}>
      {content}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: corners.card,
    boxShadow: elevation.card,
    overflow: 'hidden',
  },
  padded: { padding: space.card, gap: space.md },
  stripe: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 4 },
}));
