import { freeze } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { getStoredState, KEY_PREFIX, type PersistedState } from 'redux-persist';
import type { KeyValueStore } from '../platform';

type Slice = NonNullable<PersistedState>;

const fieldsOf = (slice: PersistedState) => ({
  ...slice,
  _persist: slice?._persist?.version,
});

/** As redux-persist would write it: each field is JSON, and so is the whole. */
const serialize = (slice: Slice) =>
  JSON.stringify(
    Object.fromEntries(
      Object.entries(slice).map(([name, value]) => [
        name,
        JSON.stringify(value),
      ]),
    ),
  );

/**
 * redux-persist answers a failed read by writing the initial state over the data. So start-up
 * reads each slice first, where a failure can be retried, and redux-persist gets that copy.
 */
export function createReadFirstStorage() {
  const slots = new Map<
    string,
    { home: KeyValueStore; held: PersistedState }
  >();

  async function read(slice: string, home: KeyValueStore): Promise<void> {
    const key = KEY_PREFIX + slice;
    const text = await home.getItem(key);
    const held = await getStoredState({
      key: slice,
      storage: { ...home, getItem: async () => text },
    }).catch(() => undefined);
    // Immer would otherwise go through thousands of cases to freeze each one.
    Object.values(held ?? {}).forEach(field => void freeze(field));
    slots.set(key, { home, held: held as PersistedState });
  }

  async function setItem(key: string, staged: Slice): Promise<void> {
    const slice = { ...staged };
    // redux-persist calls this from inside a reducer, where nothing may read the state.
    await Promise.resolve();
    // A slice that was never read, such as the case list on the desk, is never written either.
    const slot = slots.get(key);
    if (slot && !shallowEqual(fieldsOf(slot.held), fieldsOf(slice))) {
      slot.held = slice;
      // A slice is written whole, so a failure leaves an older copy that the next pull catches up.
      await slot.home
        .setItem(key, serialize(slice))
        .catch(() => (slot.held = undefined));
    }
  }

  const getItem = async (key: string) => slots.get(key)?.held;
  const removeItem = async (key: string) =>
    slots.get(key)?.home.removeItem(key);

  return {
    read,
    persistConfig: {
      storage: { getItem, setItem, removeItem },
      getStoredState: ({ key }: { key: string }) => getItem(KEY_PREFIX + key),
      // At each start it asks to write back all that it has just read, which is quicker to see in objects.
      serialize: false,
    },
  };
}

export type ReadFirstStorage = ReturnType<typeof createReadFirstStorage>;
