import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '@components/common/Icon';
import { sizes } from '@theme/metrics';
import type { Dragging } from './useDragging';

export type DragRowProps = {
  id: string;
  dragging: Dragging;
  children(handle: ReactNode): ReactNode;
};

/** Placed by a transform alone, so that a new order never makes it jump. */
export function DragRow({
  id,
  dragging,
  children,
}: DragRowProps): ReactElement {
  const held = dragging.heldId === id;
  const place = dragging.topOf(id);
  const top = useSharedValue<number | null>(null);
  const placed = useAnimatedStyle(() => ({
    opacity: top.get() === null ? 0 : 1,
    transform: [{ translateY: top.get() ?? 0 }, { scale: held ? 1.03 : 1 }],
  }));

  useEffect(() => {
    if (held || place === null) return;
    top.set(top.get() === null ? place : withTiming(place, { duration: 160 }));
  }, [held, place, top]);

  const pan = usePanGesture({
    runOnJS: true,
    minDistance: 2,
    onActivate: () => dragging.lift(id, y => top.set(y)),
    onUpdate: ({ translationY }) => dragging.pull(translationY),
    onDeactivate: ({ canceled }) => dragging.release(!canceled),
  });

  // Screen readers move an item from its menu.
  const handle = (
    <GestureDetector gesture={pan}>
      <View
        aria-hidden
        collapsable={false}
        testID="drag-handle"
        style={styles.handle}
      >
        <Icon glyph={GripVertical} color={held ? 'goldText' : 'outline'} />
      </View>
    </GestureDetector>
  );

  return (
    <Animated.View
      onLayout={({ nativeEvent }) =>
        dragging.measure(id, nativeEvent.layout.height)
      }
      style={[styles.row, held && styles.held, placed]}
    >
      {children(handle)}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, right: 0 },
  held: { zIndex: 1 },
  handle: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
