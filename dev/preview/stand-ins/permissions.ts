import type {
  PermissionName,
  Permissions,
  Signal,
} from '../../../src/platform';
import { controls, watchControls } from '../controls';
import { send } from '../intercom';

const stateOf = async (name: PermissionName) => controls()[name];

export const permissions: Permissions = {
  check: stateOf,
  request: stateOf,
  openSettings: async () => send({ kind: 'open_settings' }),
};

/** On a phone, changing a setting means leaving the app and coming back. */
export const withTripsToSettings = (browser: Signal): Signal => ({
  get: browser.get,
  subscribe(listener) {
    const stops = [
      browser.subscribe(listener),
      watchControls(
        ({ location, camera, gps }) =>
          [location, camera, gps === 'switched_off'].join(),
        () => [false, true].forEach(inFront => listener(inFront)),
      ),
    ];
    return () => stops.forEach(stop => stop());
  },
});
