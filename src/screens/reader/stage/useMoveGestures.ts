import { useEffect } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  Easing,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ReadingPlace } from '@hooks/useReadingPlace';
import { framed, zoomed } from './framing';
import { aim, frameOf, type Zoom } from './useZoom';

const SLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };
/** A swipe turns the page once it has gone this far, counting where its speed would carry it. */
const TURN_AFTER = 70;
const MOMENTUM_SECONDS = 0.15;
const GIVE_AT_THE_ENDS = 0.2;

/** Swiping, dragging and pinching. `position` follows `place.turns`, and a swipe under way. */
export function useMoveGestures(
  { turns, turn, previous, next }: ReadingPlace,
  { lens, leaf, page, stage, settle }: Zoom,
  fingers: 1 | 2,
): {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  position: SharedValue<number>;
} {
  const position = useSharedValue(turns);
  const purpose = useSharedValue<'unknown' | 'turn' | 'move'>('unknown');
  const [hasPrevious, hasNext] = [previous !== null, next !== null];
  useEffect(() => position.set(withTiming(turns, SLIDE)), [position, turns]);

  const drag = usePanGesture({
    minPointers: fingers,
    averageTouches: true,
    enableTrackpadTwoFingerGesture: true,
    onActivate: () => purpose.set('unknown'),
    onUpdate: ({
      translationX,
      translationY,
      changeX,
      changeY,
      numberOfPointers,
    }) => {
      const frame = frameOf(lens, leaf, page, stage);
      if (purpose.get() === 'unknown') {
        if (Math.hypot(translationX, translationY) < 3) return;
        const atEdge =
          Math.abs(
            framed({ ...frame, x: frame.x + translationX }, page, stage).x -
              frame.x,
          ) < 1;
        const sideways = Math.abs(translationX) > Math.abs(translationY);
        purpose.set(atEdge && sideways ? 'turn' : 'move');
      }
      if (numberOfPointers > 1) purpose.set('move');
      if (purpose.get() === 'move') {
        position.set(turns);
        aim(lens, leaf, {
          ...frame,
          x: frame.x + changeX,
          y: frame.y + changeY,
        });
      } else {
        const give = (translationX < 0 ? hasNext : hasPrevious)
          ? 1
          : GIVE_AT_THE_ENDS;
        position.set(turns - (translationX * give) / stage.width);
      }
    },
    onDeactivate: ({ translationX, velocityX, velocityY, canceled }) => {
      if (purpose.get() === 'move') {
        lens.x.set(withDecay({ velocity: velocityX }));
        lens.y.set(withDecay({ velocity: velocityY }));
        scheduleOnRN(settle, lens.scale.get());
        return;
      }
      const step = translationX < 0 ? 1 : -1;
      const distance = -step * (translationX + velocityX * MOMENTUM_SECONDS);
      const turning =
        !canceled &&
        distance > TURN_AFTER &&
        (step > 0 ? hasNext : hasPrevious);
      position.set(withTiming(turning ? turns + step : turns, SLIDE));
      if (turning) scheduleOnRN(turn, step);
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const frame = frameOf(lens, leaf, page, stage);
      aim(
        lens,
        leaf,
        zoomed(frame, frame.scale * scaleChange, { x: focalX, y: focalY }),
      );
    },
    onDeactivate: () =>
      scheduleOnRN(settle, frameOf(lens, leaf, page, stage).scale),
  });

  return { gesture: useSimultaneousGestures(drag, pinch), position };
}
