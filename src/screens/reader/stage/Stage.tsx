import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { PEN_WIDTH } from '@domain/reader/ink';
import { usePlatform } from '@hooks/usePlatform';
import { leafKey, type Leaf, type ReadingPlace } from '@hooks/useReadingPlace';
import { markColors } from '@theme/marks';
import { LeafView, type LeafViewProps } from './LeafView';
import type { OverlayContent } from './PageOverlay';
import type { Marking } from './useMarking';
import { useMoveGestures } from './useMoveGestures';
import { useToolGestures } from './useToolGestures';
import type { Zoom } from './useZoom';

export type StageProps = Pick<LeafViewProps, 'onShown' | 'onFailed'> & {
  place: ReadingPlace;
  zoom: Zoom;
  marking: Marking;
  /** Whether the present page has been drawn, so that its neighbours may be. */
  shown: boolean;
  overlayOf(leaf: Leaf): OverlayContent;
};

/** The present page between its two neighbours, and the touches on them. */
export function Stage({
  place,
  zoom,
  marking,
  shown,
  overlayOf,
  ...reports
}: StageProps): ReactElement {
  const { InkPad } = usePlatform();
  const { tool } = marking;
  const moving = useMoveGestures(place, zoom, tool && tool !== 'note' ? 2 : 1);
  const gesture = useToolGestures(marking, zoom, moving.gesture);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {[place.previous, place, place.next].map(
          (leaf, slot) =>
            leaf && (
              <LeafView
                key={leafKey(leaf)}
                version={leaf.version}
                page={leaf.page}
                turns={place.turns + slot - 1}
                position={moving.position}
                lens={zoom.lens}
                stage={zoom.stage}
                scale={leaf === place ? zoom.scale : 1}
                present={leaf === place}
                mayDraw={leaf === place || shown}
                {...overlayOf(leaf)}
                {...reports}
              />
            ),
        )}
        {tool === 'ink' && (
          <View style={StyleSheet.absoluteFill}>
            <InkPad
              color={markColors[marking.color].ink}
              strokeWidth={PEN_WIDTH}
              onStroke={marking.draw}
            />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}
