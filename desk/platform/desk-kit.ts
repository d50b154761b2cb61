import type { DeskKit } from '../../src/platform';
import { askForFile } from './ask-for-file';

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

  onKey(listener) {
    const press = (event: KeyboardEvent) => {
      const { key, ctrlKey, metaKey, target } = event;
      const typing =
        target instanceof Element && target.matches('input, textarea');
      if (listener({ key, command: ctrlKey || metaKey, typing })) {
        event.preventDefault();
      }
    };
    // Captured, because react-native-web's text inputs stop key events from bubbling.
    window.addEventListener('keydown', press, true);
    return () => window.removeEventListener('keydown', press, true);
  },
};
