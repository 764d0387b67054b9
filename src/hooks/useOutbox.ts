import { useRef, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';
import type { CollectionName } from '@domain/collections';
import type { OutboxEntry } from '@typings/outbox';
import { useServices } from './useServices';

/** Writes that the server has not accepted yet, of one collection or of all. */
export function useUnsent(collection?: CollectionName): OutboxEntry[] {
  const { outbox } = useServices();
  const last = useRef<OutboxEntry[]>([]);
  return useSyncExternalStore(outbox.subscribe, () => {
    const entries = outbox
      .entries()
      .filter(entry => !collection || entry.collection === collection);
    if (!shallowEqual(entries, last.current)) last.current = entries;
    return last.current;
  });
}

export function useDamagedCount(): number {
  const { outbox } = useServices();
  return useSyncExternalStore(outbox.subscribe, outbox.damagedCount);
}
