import { SECOND_MS, type Point } from '@doorproof/domain';
import type { Gps } from '../../../src/platform';
import { northOf } from '../../north-of';
import { controls } from '../controls';

export const steeredGps = (addressBeingVisited: () => Point): Gps => ({
  watch(onFix, onFault) {
    const report = () => {
      const { gps, location, position, accuracyM } = controls();
      if (location === 'denied' || location === 'blocked') {
        onFault('denied');
      } else if (gps === 'switched_off') {
        onFault('switched_off');
      } else if (gps !== 'no_signal') {
        onFix({
          ...(typeof position === 'number'
            ? northOf(addressBeingVisited(), position)
            : position),
          accuracyM: location === 'approximate' ? 2000 : accuracyM,
          fixedAt: Date.now(),
          mocked: gps === 'mocked',
        });
      }
    };
    const timer = setInterval(report, SECOND_MS);
    return () => clearInterval(timer);
  },
});
