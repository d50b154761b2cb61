import { createContext, useContext, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { FieldServices } from '../services/field-services';
import type { Runtime } from '../services/runtime';

const RuntimeContext = createContext<Runtime | null>(null);

interface RuntimeProviderProps {
  runtime: Runtime;
  children: ReactNode;
}

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps) {
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>{children}</Provider>
    </RuntimeContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime needs a RuntimeProvider above it');
  }
  return runtime;
}

/** For the screens that only a phone shows. */
export function useField(): FieldServices {
  const { field } = useRuntime();
  if (!field) {
    throw new Error('useField needs a phone whose storage is open');
  }
  return field;
}
