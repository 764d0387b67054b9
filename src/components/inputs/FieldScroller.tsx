import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  ScrollView,
  View,
  type FocusEvent,
  type ScrollViewProps,
} from 'react-native';
import { space } from '@theme/spacing';

type Frame = ComponentRef<typeof View>;
type Field = Pick<Frame, 'measureLayout'>;

interface Following {
  /** Keeps a field in view as the room changes; null lets go. */
  follow(field: Field | null): void;
  offerFault(field: Field | null): void;
}

const FollowingContext = createContext<Following | null>(null);

/** For a text input, so that it stays in view while it has the focus. */
export function useFocusFollowing(): {
  onFocus(event: FocusEvent): void;
  onBlur(): void;
} {
  const following = useContext(FollowingContext);
  return {
    onFocus: event => following?.follow(event.currentTarget as Field),
    onBlur: () => following?.follow(null),
  };
}

/** For a field's outer view. After a failed try, the first faulty one is scrolled into view. */
export function useFaultRef(faulty: boolean): RefObject<Frame | null> {
  const frame = useRef<Frame>(null);
  const following = useContext(FollowingContext);
  useEffect(() => {
    if (faulty) following?.offerFault(frame.current);
  }, [faulty, following]);
  return frame;
}

export type FieldScrollerProps = Pick<
  ScrollViewProps,
  'contentContainerStyle'
> & {
  /** How often its form was submitted. */
  tries?: number;
  children: ReactNode;
};

/** Scrolls fields clear of the keyboard, which iOS leaves to the app. */
export function FieldScroller({
  tries = 0,
  contentContainerStyle,
  children,
}: FieldScrollerProps): ReactElement {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<Frame>(null);
  const { current: view } = useRef({
    offset: 0,
    height: 0,
    shownTry: 0,
    field: null as Field | null,
  });

  const following = useMemo<Following>(() => {
    function follow(field: Field | null): void {
      view.field = field;
      if (!field || !content.current || view.height === 0) return;
      field.measureLayout(content.current, (_left, top, _width, height) => {
        const atTop = top - space.page;
        const atBottom = top + height + space.page - view.height;
        const [, nearest] = [atTop, atBottom, view.offset].sort(
          (a, b) => a - b,
        );
        if (nearest !== view.offset) scroller.current?.scrollTo({ y: nearest });
      });
    }
    return {
      follow,
      offerFault(field) {
        if (view.shownTry !== tries) follow(field);
        view.shownTry = tries;
      },
    };
  }, [tries, view]);

  return (
    <ScrollView
      ref={scroller}

      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentContainerStyle}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        view.offset = nativeEvent.contentOffset.y;
      }}
      onScrollBeginDrag={() => following.follow(null)}
      onLayout={({ nativeEvent }) => {
        view.height = nativeEvent.layout.height;
        following.follow(view.field);
      }}
    >
      <View ref={content} collapsable={false}>
        <FollowingContext value={following}>{children}</FollowingContext>
      </View>
    </ScrollView>
  );
}
