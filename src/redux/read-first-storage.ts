import { KEY_PREFIX } from 'redux-persist';
import type { KeyValueStore } from '../platform';

/**
 * redux-persist answers a failed read by writing the initial state over the data. So start-up
 * reads each slice first, where a failure can be retried, and redux-persist gets that copy.
 */
export function createReadFirstStorage() {
  const slots = new Map<string, { home: KeyValueStore; text: string | null }>();

  return {
    async read(slice: string, home: KeyValueStore): Promise<void> {
      const key = KEY_PREFIX + slice;
      slots.set(key, { home, text: await home.getItem(key) });
    },
    // A slice that was never read, such as the case list on the desk, is never written either.
    getItem: async (key: string) => slots.get(key)?.text ?? null,
    async setItem(key: string, text: string) {
      // redux-persist calls this from inside a reducer, where nothing may read the state.
      await Promise.resolve();
      const slot = slots.get(key);
      // At each start, it asks to write back all that it has just read.
      if (slot && slot.text !== text) {
        slot.text = text;
        // A slice is written whole, so a failure leaves an older copy that the next pull catches up.
        await slot.home.setItem(key, text).catch(() => (slot.text = null));
      }
    },
    removeItem: async (key: string) => slots.get(key)?.home.removeItem(key),
  };
}
