import {
  createContext,
  useContext,
  useEffect,
  useId,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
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

/** The dimmed layer under a dialog or sheet. It is open for as long as it is mounted. */
export function Overlay({
  label,
  placement,
  onClose,
  children,
}: OverlayProps): ReactElement {
  const styles = useStyles();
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
      <GestureHandlerRootView style={styles.fill}>
        <Pressable
          style={[StyleSheet.absoluteFill, styles.scrim]}
          onPress={onClose}
          accessible={false}
          tabIndex={-1}
        />
        <KeyboardAvoidingView
          behavior="padding"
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
