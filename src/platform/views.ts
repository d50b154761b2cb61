import type { ReactNode, Ref } from 'react';

export interface MapFrameHandle {
  post(message: string): void;
}

/** Fills its parent. */
export interface MapFrameProps {
  ref: Ref<MapFrameHandle>;
  label: string;
  onMessage: (message: string) => void;
}

/** Makes its children, the drawn field, into the control that opens the device's calendar. */
export interface DatePickerProps {
  label: string;
  /** Dates are YYYY-MM-DD. */
  value: string;
  min?: string;
  max?: string;
  dark: boolean;
  onChange: (date: string) => void;
  children: ReactNode;
}

/** Fills its parent. */
export interface PdfViewProps {
  label: string;
  bytes: Uint8Array;
  onError: () => void;
}
