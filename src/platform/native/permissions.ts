import { Mutex } from 'async-mutex';
import { Linking, Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestLocationAccuracy,
  requestMultiple,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionState,
} from '../field-kit';

const { ANDROID, IOS } = PERMISSIONS;

const STATES: Record<PermissionStatus, PermissionState> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

const CHECKING = { statuses: checkMultiple, accuracy: checkLocationAccuracy };
const ASKING: typeof CHECKING = {
  statuses: requestMultiple,
  accuracy: () => requestLocationAccuracy({ purposeKey: 'visit' }),
};

async function stateOf(
  name: PermissionName,
  by: typeof CHECKING,
): Promise<PermissionState> {
  const isIos = Platform.OS === 'ios';
  if (name === 'camera') {
    const camera = isIos ? IOS.CAMERA : ANDROID.CAMERA;
    return STATES[(await by.statuses([camera]))[camera]];
  }
  if (isIos) {
    const statuses = await by.statuses([IOS.LOCATION_WHEN_IN_USE]);
    const state = STATES[statuses[IOS.LOCATION_WHEN_IN_USE]];
    return state === 'granted' && (await by.accuracy()) === 'reduced'
      ? 'approximate'
      : state;
  }
  // Android ignores a request for the fine permission that comes without the coarse one.
  const { ACCESS_FINE_LOCATION: fine, ACCESS_COARSE_LOCATION: coarse } =
    ANDROID;
  const statuses = await by.statuses([fine, coarse]);
  return statuses[fine] !== 'granted' && statuses[coarse] === 'granted'
    ? 'approximate'
    : STATES[statuses[fine]];
}

// Android denies a request that comes while another's prompt is open.
const prompt = new Mutex();

export const permissions: Permissions = {
  check: name => stateOf(name, CHECKING),
  request: name => prompt.runExclusive(() => stateOf(name, ASKING)),
  // iOS lets an app open only its own page.
  openSettings: page =>
    page === 'location_switch' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings('application'),
};
