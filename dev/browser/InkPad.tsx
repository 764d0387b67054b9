import { useRef, type PointerEvent, type ReactElement } from 'react';
import type { InkPadProps } from '@typings/pageViews';

const PAD = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  cursor: 'crosshair',
  touchAction: 'none',
} as const;

/** Pointer events stand in for react-native-signature-canvas. */
export function InkPad({
  color,
  strokeWidth,
  onStroke,
}: InkPadProps): ReactElement {
  const line = useRef<SVGPolylineElement>(null);
  const points = useRef<{ x: number; y: number }[]>([]);

  function show(next: typeof points.current): void {
    points.current = next;
    line.current?.setAttribute(
      'points',
      next.map(({ x, y }) => `${x},${y}`).join(' '),
    );
  }

  function extend({ currentTarget, clientX, clientY }: PointerEvent): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    show([...points.current, { x: clientX - left, y: clientY - top }]);
  }

  function begin(event: PointerEvent): void {
    show([]);
    // A second finger moves the page, and draws nothing.
    if (!event.isPrimary) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    extend(event);
  }

  function finish(): void {
    if (points.current.length > 0) onStroke(points.current);
    show([]);
  }

  return (
    <svg
      aria-hidden
      style={PAD}
      onPointerDown={begin}
      onPointerMove={event => points.current.length > 0 && extend(event)}
      onPointerUp={finish}
      onPointerCancel={() => show([])}
    >
      <polyline
        ref={line}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
        pointerEvents="none"
      />
    </svg>
  );
}
