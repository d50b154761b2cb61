import { isLocationEnabled } from 'react-native-device-info';
import Geolocation, { PositionError } from 'react-native-geolocation-service';
import type { Gps, LocationFault } from '../field-kit';

// The library gives one code both for location switched off and for no signal.
async function explain(code: PositionError): Promise<LocationFault> {
  if (!(await isLocationEnabled())) {
    return 'switched_off';
  }
  return code === PositionError.PERMISSION_DENIED ? 'denied' : 'unavailable';
}

export const gps: Gps = {
  watch(onFix, onFault) {
    const watchId = Geolocation.watchPosition(
      ({ coords, timestamp, mocked }) =>
        onFix({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyM: coords.accuracy,
          fixedAt: timestamp,
          // Only Android can tell.
          mocked: mocked === true,
        }),
      ({ code }) => void explain(code).then(onFault),
      {
        enableHighAccuracy: true,
        distanceFilter: 0,
        interval: 1000,
        fastestInterval: 1000,
        forceRequestLocation: true,
        // Each return from Android's own prompt starts a new watch, so declining it would never end.
        showLocationDialog: false,
      },
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
