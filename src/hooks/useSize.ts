import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The size of the view that is given `onLayout`. Zero until it is laid out. */
export function useSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A browser gives a covered screen no size, and its layout should outlast that.
    if (width > 0) {
      setSize({ width, height });
    }
  }

  return { ...size, onLayout };
}
