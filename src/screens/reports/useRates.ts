import { describeDuration, type Figures } from '@doorproof/domain';
import { useNumbers, useTerms } from '../../hooks';

const NO_VISITS = { onTime: '–', turnaround: '–', mismatch: '–' };

/** The three figures that are taken over visits, in words. */
export function useRates(): (figures: Figures) => typeof NO_VISITS {
  const terms = useTerms();
  const { percent } = useNumbers();
  return ({ onTime, turnaroundMs, locationMismatch }) =>
    turnaroundMs === null
      ? NO_VISITS
      : {
          onTime: percent(onTime.share),
          turnaround: describeDuration(turnaroundMs, terms),
          mismatch: percent(locationMismatch.share),
        };
}
