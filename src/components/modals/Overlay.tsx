import {
  createContext,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@theme/ThemeProvider';

/** iOS presents a modal only from the topmost one, so questions and toasts are drawn inside it. */
export const TopLayerContext = createContext<{
  enter(id: string): () => void;
  topId?: string;
  content: ReactNode;
} | null>(null);

export type OverlayProps = {
  label: string;
  placement: 'center' | 'flex-end';
  onClose(): void;
  children: ReactNode;
};

/** Stands before an overlay's content, so that it acts before a field there takes the focus. */
function PutKeyboardAway(): null {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
}

/** The dimmed layer under a dialog or sheet. It is open for as long as it is mounted. */
export function Overlay({
  label,
  placement,
  onClose,
  children,
}: OverlayProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const id = useId();
  const layer = useContext(TopLayerContext);
  const enter = layer?.enter;
  useEffect(() => enter?.(id), [enter, id]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      aria-label={label}
    >
      <PutKeyboardAway />
      <GestureHandlerRootView
        style={styles.fill}
        onAccessibilityEscape={onClose}
      >
        <Pressable
          style={[StyleSheet.absoluteFill, styles.scrim]}
          onPress={onClose}
          accessible={false}
          tabIndex={-1}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          pointerEvents="box-none"
          style={[styles.fill, { justifyContent: placement }]}
        >
          {children}
        </KeyboardAvoidingView>
        {layer?.topId === id && layer.content}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
}));
