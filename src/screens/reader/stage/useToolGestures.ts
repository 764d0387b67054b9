import {
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@domain/reader/geometry';
import type { Marking } from './useMarking';
import type { Zoom } from './useZoom';

const DOUBLE_TAP_ZOOM = 2.5;
const TAP_SLOP = 8;

/** Adds taps, double taps, and the drag of a highlighter or eraser to the gestures that move the page. */
export function useToolGestures(
  { tool, tap, drag, drop }: Marking,
  { scale, zoomTo }: Zoom,
  moving: ReturnType<typeof useSimultaneousGestures>,
): ReturnType<typeof useCompetingGestures> {
  const start = useSharedValue<Point>({ x: 0, y: 0 });

  const stroke = usePanGesture({
    enabled: tool === 'highlight' || tool === 'eraser',
    maxPointers: 1,
    minDistance: TAP_SLOP,
    onBegin: ({ x, y }) => start.set({ x, y }),
    onUpdate: ({ x, y }) => scheduleOnRN(drag, start.get(), { x, y }),
    onDeactivate: ({ x, y, canceled }) =>
      scheduleOnRN(drop, start.get(), canceled ? null : { x, y }),
  });
  const doubleTap = useTapGesture({
    enabled: tool === null,
    numberOfTaps: 2,
    maxDelay: 250,
    maxDistance: 4 * TAP_SLOP,
    onActivate: ({ x, y }) =>
      scheduleOnRN(zoomTo, scale > 1 ? 1 : DOUBLE_TAP_ZOOM, { x, y }),
  });
  const singleTap = useTapGesture({
    enabled: tool !== 'ink',
    maxDistance: TAP_SLOP,
    onActivate: ({ x, y }) => scheduleOnRN(tap, { x, y }),
  });

  // Taps give way to every movement, or an even pinch would also count as one.
  return useCompetingGestures(
    useSimultaneousGestures(moving, stroke),
    useExclusiveGestures(doubleTap, singleTap),
  );
}
