import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { KeyPress } from '../platform';
import { usePlatform } from './usePlatform';

/** Named in lower case, as in `a`, `arrowleft` or `command+enter`. */
type Shortcuts = Partial<Record<string, () => unknown>>;

/**
 * Single-key shortcuts, on a device that has a keyboard. They rest while the
 * user types or something covers their owner, and a held key acts only once.
 */
export function useKeys(
  shortcuts: Shortcuts,
  owner: 'screen' | 'dialog' = 'screen',
): void {
  const { desk } = usePlatform();
  const focused = useIsFocused();

  const onKey = useEffectEvent((press: KeyPress) => {
    const { key, command, typing, held, inDialog } = press;
    const run = shortcuts[`${command ? 'command+' : ''}${key.toLowerCase()}`];
    if (!run || inDialog !== (owner === 'dialog') || (typing && !command)) {
      return false;
    }
    if (!held) {
      run();
    }
    return true;
  });

  useEffect(
    () => (focused ? desk?.onKey(press => onKey(press)) : undefined),
    [desk, focused],
  );
}
