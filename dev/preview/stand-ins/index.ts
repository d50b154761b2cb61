import type { Point } from '@doorproof/domain';
import { browserPlatform } from '../../../desk/platform';
import type { Platform } from '../../../src/platform';
import { controls, PHONE_ID } from '../controls';
import { cryptography } from './cryptography';
import { steeredGps } from './gps';
import { overTheLink, radio } from './network';
import { permissions, withTripsToSettings } from './permissions';
import { folder, store } from './phone-storage';
import { pickers } from './pickers';
import { StandInCamera } from './StandInCamera';

const BACKGROUND_TURN_MS = 15 * 60_000;

/** The browser's real features, with stand-ins for what only a phone has. */
export function pretendPhone(addressBeingVisited: () => Point): Platform {
  const browser = browserPlatform(PHONE_ID);
  return {
    ...browser,
    http: { ...browser.http, adapter: overTheLink(browser.http.adapter) },
    online: radio(browser.online),
    foreground: withTripsToSettings(browser.foreground),
    device: { ...browser.device, isRooted: () => controls().rooted },
    field: {
      gps: steeredGps(addressBeingVisited),
      permissions,
      CameraView: StandInCamera,
      pickers,
      folder,
      store,
      crypto: cryptography,
      onBackgroundTurn(task) {
        const timer = setInterval(() => void task(), BACKGROUND_TURN_MS);
        return () => clearInterval(timer);
      },
    },
  };
}
