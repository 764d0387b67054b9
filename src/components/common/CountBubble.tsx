import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corners } from '@theme/radius';
import { themedStyles } from '@theme/ThemeProvider';
import { Text } from './Text';

/** Badges stop counting here, so that showing one never reads a whole inbox. */
export const MAX_BADGE_COUNT = 9;

export type CountBubbleProps = { count: number };

export function CountBubble({ count }: CountBubbleProps): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.bubble} aria-hidden>
      <Text variant="captionStrong" color="white" maxFontSizeMultiplier={1.3}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bubble: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
    backgroundColor: colors.red,
  },
}));
