import type { DeskKit, KeyPress } from '../../src/platform';
import { askForFile } from './ask-for-file';

const pressOf = (event: KeyboardEvent): KeyPress => ({
  key: event.key,
  command: event.ctrlKey || event.metaKey,
  typing:
    event.target instanceof Element && event.target.matches('input, textarea'),
  held: event.repeat,
  inDialog: document.querySelector('[aria-modal]') !== null,
});

export const deskKit: DeskKit = {
  basePath: '/desk',

  async chooseFile(extensions) {
    const file = await askForFile(extensions);
    return (
      file && {
        name: file.name,
        sizeBytes: file.size,
        read: async () => new Uint8Array(await file.arrayBuffer()),
      }
    );
  },

  holdPage() {
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  },

  onKey(listener) {
    const press = (event: KeyboardEvent) => {
      // Autofill sends key events that have no key.
      if (event.key && !event.altKey && listener(pressOf(event))) {
        event.preventDefault();
      }
    };
    // Captured, because react-native-web's text inputs stop key events from bubbling.
    window.addEventListener('keydown', press, true);
    return () => window.removeEventListener('keydown', press, true);
  },
};
