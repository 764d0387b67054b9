import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '@components/common/Icon';
import { Text } from '@components/common/Text';
import type { AgendaItem } from '@domain/meetings/records';
import { corners } from '@theme/radius';
import { space } from '@theme/spacing';
import { themedStyles } from '@theme/ThemeProvider';

const DISC = 30;
const CENTRE = space.md + DISC / 2;

export type TimelineDiscProps = { item: AgendaItem; last: boolean };

function Pulse(): ReactElement {
  const styles = useStyles();
  const spread = useSharedValue(0);
  const ring = useAnimatedStyle(() => ({
    opacity: 0.4 * (1 - spread.get()),
    transform: [{ scale: 1 + 0.55 * spread.get() }],
  }));
  useEffect(
    () => spread.set(withRepeat(withTiming(1, { duration: 1800 }), -1)),
    [spread],
  );
  return <Animated.View style={[styles.disc, styles.discussing, ring]} />;
}

/** An item's number on its stretch of the line. The card beside it says the same in words. */
export function TimelineDisc({
  item: { position, status },
  last,
}: TimelineDiscProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.rail}>
      {position > 1 && <View style={[styles.line, styles.above]} />}
      {!last && <View style={[styles.line, styles.below]} />}
      {status === 'discussing' && <Pulse />}
      <View style={[styles.disc, styles[status]]}>
        {status === 'done' ? (
          <Icon glyph={Check} size={17} color="onGold" />
        ) : (
          <Text
            variant="captionStrong"
            color={status === 'discussing' ? 'onStrong' : 'secondary'}
            maxFontSizeMultiplier={1.2}
          >
            {position}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  rail: { width: DISC },
  line: {
    position: 'absolute',
    left: DISC / 2 - 1,
    width: 2,
    opacity: 0.35,
    backgroundColor: colors.outline,
  },
  above: { top: 0, height: CENTRE },
  below: { top: CENTRE, bottom: 0 },
  disc: {
    position: 'absolute',
    top: space.md,
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
  },
  pending: {
    backgroundColor: colors.page,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  discussing: { backgroundColor: colors.strong },
  done: { backgroundColor: colors.gold },
  deferred: { backgroundColor: colors.navyTint },
}));
