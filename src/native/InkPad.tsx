import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import SignatureCanvas, {
  type SignatureViewRef,
} from 'react-native-signature-canvas';
import type { InkPadProps } from '@typings/pageViews';

/** Clearing the pad during a stroke would lose that stroke, so it waits for a pause. */
const CLEAR_AFTER = 900;

const CLEAR_PAD = `
  html, body, .m-signature-pad { background: transparent; }
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }`;

type DrawnStroke = { points: { x: number; y: number }[] };

export function InkPad({
  color,
  strokeWidth,
  onStroke,
}: InkPadProps): ReactElement {
  const pad = useRef<SignatureViewRef>(null);
  const strokes = useRef({ finished: 0, handedOver: 0 });
  const clearing = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(clearing.current), []);

  function finishStroke(): void {
    strokes.current.finished += 1;
    pad.current?.getData();
    clearing.current = setTimeout(
      () => pad.current?.clearSignature(),
      CLEAR_AFTER,
    );
  }

  // The pad reports all of its strokes each time, a half-drawn one included.
  function handOver(json: string): void {
    const fresh = (JSON.parse(json) as DrawnStroke[]).slice(
      strokes.current.handedOver,
      strokes.current.finished,
    );
    strokes.current.handedOver += fresh.length;
    fresh.forEach(({ points }) =>
      onStroke(points.map(({ x, y }) => ({ x, y }))),
    );
  }

  function startAfresh(): void {
    strokes.current = { finished: 0, handedOver: 0 };
  }

  return (
    <SignatureCanvas
      ref={pad}
      penColor={color}
      // The pad's widths are radii.
      minWidth={strokeWidth / 2}
      maxWidth={strokeWidth / 2}
      minDistance={1}
      webStyle={CLEAR_PAD}
      style={StyleSheet.absoluteFill}
      webviewContainerStyle={styles.clear}
      webviewProps={{ startInLoadingState: false }}
      onBegin={() => clearTimeout(clearing.current)}
      onEnd={finishStroke}
      onGetData={handOver}
      onClear={startAfresh}
      onLoadEnd={startAfresh}
    />
  );
}

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });
