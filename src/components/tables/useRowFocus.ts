import { useLayoutEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

/** Focuses a row as it becomes current, which scrolls it into view, and again when its detail closes. */
export function useRowFocus(currentKey: string | undefined) {
  const ref = useRef<View>(null);
  const [key, setKey] = useState(currentKey);
  if (currentKey !== undefined && currentKey !== key) {
    setKey(currentKey);
  }
  // Early, so that a detail which wants the focus for itself can take it afterwards.
  useLayoutEffect(() => ref.current?.focus(), [currentKey]);
  return { key, ref };
}
