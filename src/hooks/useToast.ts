import { createContext } from 'react';
import { useProvided } from './useProvided';

export type ToastKind = 'done' | 'failed';

type ShowToast = (message: string, kind?: ToastKind) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export const useToast = (): ShowToast => useProvided(ToastContext);
