import { useEffect, useState } from 'react';
import { usePlatform } from '../../hooks';

const GLANCE_MS = 700;

/**
 * In a queue the next case takes the place of the one just decided, where a
 * doubled press would decide it unseen. So it must first be in view for a
 * moment, and each press that comes too soon starts that moment again.
 */
export function useGlance(needed: boolean) {
  const { clock } = usePlatform();
  const [seen, setSeen] = useState(!needed);
  const [earlyPresses, setEarlyPresses] = useState(0);

  useEffect(
    () => (seen ? undefined : clock.after(GLANCE_MS, () => setSeen(true))),
    [clock, seen, earlyPresses],
  );

  return { seen, restart: () => setEarlyPresses(count => count + 1) };
}
