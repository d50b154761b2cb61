import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A row's size is reported a moment after it is measured. If the list has shrunk by then,
 * FlashList's own cell reports it for a row that is gone, and FlashList throws.
 */
export function ListCell({ onLayout, ...rest }: ViewProps) {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return <View {...rest} onLayout={event => report.current?.(event)} />;
}
