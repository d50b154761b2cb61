import type { Stop } from './basics';

export interface ChosenFile {
  name: string;
  sizeBytes: number;
  read(): Promise<Uint8Array>;
}

export interface KeyPress {
  /** As in `KeyboardEvent.key`. */
  key: string;
  /** Control or Command is held. */
  command: boolean;
  /** The focus is in a text field. */
  typing: boolean;
  /** The key has been down since an earlier press. */
  held: boolean;
  /** A dialog or a menu lies over the screen. */
  inDialog: boolean;
}

export interface DeskKit {
  /** The path that the desk's addresses start with. */
  basePath: string;
  /** Extensions come with their dot. Null when the user cancels. */
  chooseFile(extensions: readonly string[]): Promise<ChosenFile | null>;
  /** Until stopped, the browser asks before it reloads or closes the page. */
  holdPage(): Stop;
  /** The listener returns true when it used the key. */
  onKey(listener: (press: KeyPress) => boolean): Stop;
}
