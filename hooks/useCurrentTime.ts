import { useEffect, useState } from 'react';

import { useServices } from '@/providers/ServicesContext';
import type { EpochMs } from '@/types/time';

/** Returns the clock's time, and re-renders the caller every `intervalMs`. */
export function useCurrentTime(intervalMs: number): EpochMs {
  const { clock } = useServices();
  const [time, setTime] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setTime(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return time;
}
