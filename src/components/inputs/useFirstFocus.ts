import { useRef } from 'react';
import type { TextInput, View } from 'react-native';

/** A browser gives an opened dropdown's focus to its backdrop. This passes it on to the search or an option. */
export function useFirstFocus() {
  const search = useRef<TextInput>(null);
  const option = useRef<View>(null);
  const expected = useRef(false);

  return {
    search,
    option,
    expect() {
      expected.current = true;
    },
    redirect() {
      if (expected.current) {
        expected.current = false;
        requestAnimationFrame(() =>
          (search.current ?? option.current)?.focus(),
        );
      }
    },
  };
}
