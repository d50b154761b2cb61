/** Ends a subscription, a watch or a timer. */
export type Stop = () => void;

export interface Clock {
  /** The device's own time, which its user can change. */
  now(): number;
  /** Milliseconds from an arbitrary start. Never goes back. */
  elapsed(): number;
  after(ms: number, run: () => void): Stop;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  /** Resolves once the value is stored, and rejects when it is not. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
