import { useEffect, useRef, useState } from 'react';
import { withItemMoved, withItemStatus } from '@domain/meetings/agenda';
import { moveAgendaItem, setAgendaStatus } from '@domain/meetings/contracts';
import type { AgendaItem, AgendaStatus } from '@domain/meetings/records';
import { useTask } from './useAction';
import { useServices } from './useServices';

/** How long an accepted change waits for the listener, which another administrator's may have outrun. */
const LISTENER_GRACE = 3000;

export interface AgendaChanges {
  items: AgendaItem[];
  move(itemId: string, position: number): void;
  mark(itemId: string, status: AgendaStatus): void;
}

const outlineOf = (items: AgendaItem[]): string =>
  items.map(({ id, status }) => id + status).join();

/** Shows a move or a new status at once. A refusal brings back the server's agenda, with its message. */
export function useAgendaChanges(
  meetingId: string,
  stored: AgendaItem[],
): AgendaChanges {
  const { call, clock } = useServices();
  const { run, busy } = useTask();
  const [expected, setExpected] = useState<AgendaItem[] | null>(null);
  const lastSent = useRef<Promise<unknown>>(Promise.resolve());
  const items = expected ?? stored;

  useEffect(() => {
    if (!expected || busy) return;
    const caughtUp = outlineOf(expected) === outlineOf(stored);
    const timer = setTimeout(
      () => setExpected(null),
      caughtUp ? 0 : LISTENER_GRACE,
    );
    return () => clearTimeout(timer);
  }, [expected, busy, stored]);

  function change(next: AgendaItem[], send: () => Promise<void>): void {
    const earlier = lastSent.current;
    setExpected(next);
    // One at a time, so that the server applies quick taps in their order.
    lastSent.current = run(() => earlier.then(send)).then(
      accepted => accepted || setExpected(null),
    );
  }

  return {
    items,
    move: (agendaItemId, position) =>
      change(withItemMoved(items, agendaItemId, position), () =>
        call(moveAgendaItem, { meetingId, agendaItemId, position }),
      ),
    mark: (agendaItemId, status) =>
      change(withItemStatus(items, agendaItemId, status, clock.now()), () =>
        call(setAgendaStatus, { meetingId, agendaItemId, status }),
      ),
  };
}
