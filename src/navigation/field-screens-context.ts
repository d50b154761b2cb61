import { createContext } from 'react';
import type { FieldScreens } from './field-screens';

export const FieldScreensContext = createContext<FieldScreens | undefined>(
  undefined,
);
