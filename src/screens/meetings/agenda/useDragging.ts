import { useRef, useState } from 'react';

interface Grip {
  id: string;
  startTop: number;
  pulled: number;
  scrolled: number;
  index: number;
  moveTo(top: number): void;
}

export interface Dragging {
  heldId: string | null;
  height: number;
  /** Where a row belongs; null until every row is measured. */
  topOf(id: string): number | null;
  measure(id: string, height: number): void;
  lift(id: string, moveTo: Grip['moveTo']): void;
  /** The finger is this far below where it began. */
  pull(distance: number): void;
  /** The list scrolled this much further under the finger. */
  scrollBy(distance: number): void;
  /** The middle of the held row, from the top of the list. */
  heldMiddle(): number | null;
  release(dropped: boolean): void;
}

const topOfGrip = ({ startTop, pulled, scrolled }: Grip): number =>
  startTop + pulled + scrolled;

/** The geometry of dragging one row among rows of any height. Positions count from 1. */
export function useDragging(
  ids: string[],
  onMove: (id: string, position: number) => void,
): Dragging {
  const [heights, setHeights] = useState<Record<string, number>>({});
  const [lastGap, setGap] = useState<Pick<Grip, 'id' | 'index'> | null>(null);
  const grip = useRef<Grip | null>(null);

  const heightOf = (rows: string[]): number =>
    rows.reduce((total, id) => total + (heights[id] ?? 0), 0);
  // Another administrator may delete the row that is held.
  const gap = lastGap && ids.includes(lastGap.id) ? lastGap : null;
  const measured = ids.every(id => id in heights);
  const order = ids.filter(id => id !== gap?.id);
  if (gap) order.splice(gap.index, 0, gap.id);

  /** The held row passes another once it has covered half of it. */
  function follow(change: (held: Grip) => Partial<Grip>): void {
    if (!grip.current) return;
    const held = { ...grip.current, ...change(grip.current) };
    const top = topOfGrip(held);
    const others = ids.filter(id => id !== held.id);
    const index = others.filter(
      (id, before) =>
        heightOf(others.slice(0, before)) + heightOf([id]) / 2 < top,
    ).length;
    held.moveTo(top);
    grip.current = { ...held, index };
    if (index !== held.index) setGap({ id: held.id, index });
  }

  return {
    heldId: gap?.id ?? null,
    height: heightOf(ids),
    topOf: id =>
      measured ? heightOf(order.slice(0, order.indexOf(id))) : null,
    measure: (id, height) => setHeights(known => ({ ...known, [id]: height })),
    lift(id, moveTo) {
      const index = ids.indexOf(id);
      grip.current = {
        id,
        index,
        moveTo,
        startTop: heightOf(ids.slice(0, index)),
        pulled: 0,
        scrolled: 0,
      };
      setGap({ id, index });
    },
    pull: pulled => follow(() => ({ pulled })),
    scrollBy: distance =>
      follow(({ scrolled }) => ({ scrolled: scrolled + distance })),
    heldMiddle: () =>
      grip.current && topOfGrip(grip.current) + heightOf([grip.current.id]) / 2,
    release(dropped) {
      const held = grip.current;
      grip.current = null;
      setGap(null);
      if (dropped && held && held.index !== ids.indexOf(held.id))
        onMove(held.id, held.index + 1);
    },
  };
}
