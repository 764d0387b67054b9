import {
  useEffect,
  useEffectEvent,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';
import { Column } from '@components/common/Layout';
import { DragRow } from './DragRow';
import { useDragging } from './useDragging';

/** A row held this near the top or bottom scrolls the list, by a step each frame. */
const EDGE = 60;
const STEP = 8;
const FRAME = 16;

export type DragListProps<Item> = {
  items: Item[];
  /** Positions count from 1. */
  onMove(id: string, position: number): void;
  renderItem(item: Item, handle: ReactNode): ReactNode;
  header: ReactNode;
  footer: ReactNode;
};

/** A scrolling page whose rows are reordered by their handles. */
export function DragList<Item extends { id: string }>({
  items,
  onMove,
  renderItem,
  header,
  footer,
}: DragListProps<Item>): ReactElement {
  const dragging = useDragging(
    items.map(({ id }) => id),
    onMove,
  );
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const view = useRef({ offset: 0, height: 0, listTop: 0 });
  const holding = dragging.heldId !== null;

  const scrollAtEdge = useEffectEvent(() => {
    const middle = dragging.heldMiddle();
    if (middle === null) return;
    const { offset, height, listTop } = view.current;
    const onScreen = listTop + middle - offset;
    const hiddenBelow = Math.max(
      0,
      listTop + dragging.height - offset - height,
    );
    const up = onScreen < EDGE ? Math.min(STEP, offset) : 0;
    const down = onScreen > height - EDGE ? Math.min(STEP, hiddenBelow) : 0;
    if (up === down) return;
    view.current.offset += down - up;
    scroller.current?.scrollTo({ y: view.current.offset, animated: false });
    dragging.scrollBy(down - up);
  });
  useEffect(() => {
    if (!holding) return;
    const timer = setInterval(() => scrollAtEdge(), FRAME);
    return () => clearInterval(timer);
  }, [holding]);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      scrollEnabled={!holding}
      scrollEventThrottle={FRAME}
      onScroll={({ nativeEvent }) => {
        if (!holding) view.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
      }}
    >
      <Column>
        {header}
        <View
          style={{ height: dragging.height }}
          onLayout={({ nativeEvent }) => {
            view.current.listTop = nativeEvent.layout.y;
          }}
        >
          {items.map(item => (
            <DragRow key={item.id} id={item.id} dragging={dragging}>
              {handle => renderItem(item, handle)}
            </DragRow>
          ))}
        </View>
        {footer}
      </Column>
    </ScrollView>
  );
}
