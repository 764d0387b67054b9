import { useEffect, useState } from 'react';
import type { Instant } from '@domain/time';
import { useServices } from './useServices';

/** The time, corrected by the server's clock and refreshed as the screen stays open. */
export function useNow(refreshEvery = 15_000): Instant {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), refreshEvery);
    return () => clearInterval(timer);
  }, [clock, refreshEvery]);
  return now;
}
