import type { LucideIcon } from 'lucide-react-native';
import { createContext } from 'react';
import { useProvided } from './useProvided';

export interface Question {
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Asks in a dialog, and resolves to whether the user agreed. */
export const useConfirm = (): Confirm => useProvided(ConfirmContext);
