import type { Point } from '@doorproof/domain';
import { useSyncExternalStore } from 'react';
import type { PermissionState, Stop } from '../../src/platform';

/** The state of one pretend phone. The panel writes it and the stand-ins read it. */
export interface Controls {
  airplaneMode: boolean;
  link: 'good' | 'poor' | 'portal';
  /** Metres north of the address being visited, or a point of its own. */
  position: number | Point;
  accuracyM: number;
  gps: 'on' | 'no_signal' | 'switched_off' | 'mocked';
  location: PermissionState;
  camera: PermissionState;
  webcam: boolean;
  rooted: boolean;
  storageFull: boolean;
}

const DEFAULTS: Controls = {
  airplaneMode: false,
  link: 'good',
  position: 0,
  accuracyM: 8,
  gps: 'on',
  location: 'granted',
  camera: 'granted',
  webcam: false,
  rooted: false,
  storageFull: false,
};

/** Each name is another phone, with storage of its own. */
export const PHONE_NAME =
  new URLSearchParams(location.search).get('name') ?? 'executive';
export const PHONE_ID = `phone-${PHONE_NAME}`;

const KEY = `controls/${PHONE_NAME}`;

const read = (): Controls => ({
  ...DEFAULTS,
  ...(JSON.parse(localStorage.getItem(KEY) ?? '{}') as Partial<Controls>),
});

let current = read();
window.addEventListener('storage', ({ key }) => {
  if (key === KEY) {
    current = read();
  }
});

export const controls = (): Controls => current;

export function setControls(change: Partial<Controls>): void {
  localStorage.setItem(KEY, JSON.stringify({ ...current, ...change }));
  // A browser tells only the other pages of a change.
  window.dispatchEvent(new StorageEvent('storage', { key: KEY }));
}

/** Calls the listener whenever the selected value changes. */
export function watchControls<Value>(
  select: (state: Controls) => Value,
  listener: (value: Value) => void,
): Stop {
  let last = select(current);
  const compare = () => {
    if (select(current) !== last) {
      last = select(current);
      listener(last);
    }
  };
  window.addEventListener('storage', compare);
  return () => window.removeEventListener('storage', compare);
}

const subscribe = (listener: () => void) =>
  watchControls(state => state, listener);

export const useControls = (): Controls =>
  useSyncExternalStore(subscribe, controls);
