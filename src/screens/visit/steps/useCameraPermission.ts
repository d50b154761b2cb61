import { useEffect, useState } from 'react';
import { usePlatform } from '../../../hooks';
import type { PermissionState } from '../../../platform';
import { useField } from '../../../redux';

/** Asks once, and looks again whenever the user comes back from the settings. */
export function useCameraPermission(): PermissionState | undefined {
  const { foreground } = usePlatform();
  const { permissions } = useField().kit;
  const [state, setState] = useState<PermissionState>();

  useEffect(() => {
    const learn = (answer: Promise<PermissionState>) =>
      void answer.then(setState, () => setState('denied'));
    learn(permissions.request('camera'));
    return foreground.subscribe(
      open => open && learn(permissions.check('camera')),
    );
  }, [foreground, permissions]);

  return state;
}
