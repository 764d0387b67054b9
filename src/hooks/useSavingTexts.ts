import { useEffect, useEffectEvent, useState } from 'react';
import type { Paper } from '@domain/documents/records';
import { saveTexts } from '@services/search.service';
import { useTask } from './useAction';
import { useServices } from './useServices';

/** Saves the papers' text for as long as it is mounted, and returns how many are done. */
export function useSavingTexts(
  papers: Paper[],
  onEnd: (succeeded: boolean) => void,
): number {
  const services = useServices();
  const { run } = useTask();
  const [done, setDone] = useState(0);

  const save = useEffectEvent(async (signal: AbortSignal) => {
    const succeeded = await run(() =>
      saveTexts(services, papers, setDone, signal),
    );
    if (!signal.aborted) onEnd(succeeded);
  });
  useEffect(() => {
    const saving = new AbortController();
    void save(saving.signal);
    return () => saving.abort();
  }, []);
  return done;
}
