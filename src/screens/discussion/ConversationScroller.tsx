import {
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView } from 'react-native';
import { Column } from '@components/common/Layout';

/** Within this many points of the end, the reader is following the conversation. */
const FOLLOWING = 120;

export type ConversationScrollerProps = {
  newestId: string | undefined;
  newestIsOwn: boolean;
  children: ReactNode;
};

/**
 * Starts at the end, and keeps its distance from there as earlier comments load or the
 * keyboard opens. A colleague's new comment does not move someone who has scrolled back.
 */
export function ConversationScroller({
  newestId,
  newestIsOwn,
  children,
}: ConversationScrollerProps): ReactElement {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const { current: place } = useRef({
    newestId,
    fromEnd: 0,
    content: 0,
    viewport: 0,
  });

  function restore(): void {
    const y = Math.max(0, place.content - place.viewport - place.fromEnd);
    scroller.current?.scrollTo({ y, animated: false });
  }

  function resized(_width: number, content: number): void {
    if (newestId !== place.newestId) {
      const follows = newestIsOwn || place.fromEnd < FOLLOWING;
      place.fromEnd = follows ? 0 : place.fromEnd + content - place.content;
    }
    Object.assign(place, { newestId, content });
    restore();
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onContentSizeChange={resized}
      onLayout={({ nativeEvent }) => {
        place.viewport = nativeEvent.layout.height;
        restore();
      }}
      onScroll={({ nativeEvent }) => {
        const { contentSize, layoutMeasurement, contentOffset } = nativeEvent;
        const end = contentSize.height - layoutMeasurement.height;
        // A scroll that a change of size caused is not the reader's choice.
        if (Math.abs(end - (place.content - place.viewport)) < 2)
          place.fromEnd = end - contentOffset.y;
      }}
    >
      <Column>{children}</Column>
    </ScrollView>
  );
}
