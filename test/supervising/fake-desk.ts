import type { KeyPress } from '../../src/platform';
import { happen } from '../acceptance/support';

/** What opens the app as the desk, with a keyboard for the test to press. */
export function createFakeDesk() {
  const listeners = new Set<(press: KeyPress) => boolean>();
  const desk = {
    basePath: '/desk',
    chooseFile: async () => null,
    holdPage: () => () => {},
    onKey(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const plain = { command: false, typing: false, held: false, inDialog: false };

  return {
    opening: { width: 1280, platform: { field: undefined, desk } },
    press: (key: string, how?: Partial<KeyPress>) =>
      happen(() =>
        [...listeners].forEach(listener => listener({ ...plain, key, ...how })),
      ),
  };
}
