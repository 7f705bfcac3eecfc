import { type Instant, SECOND_MS } from '@crosscourt/domain';
import { useEffect, useState } from 'react';

/** Returns the current time, and renders again every `intervalMs`. */
export function useNow(intervalMs = 30 * SECOND_MS): Instant {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return now;
}
