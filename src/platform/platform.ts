import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { Clock, KeyValueStore, Stop } from './basics';
import type { DeskKit } from './desk-kit';
import type { FieldKit } from './field-kit';
import type { DatePickerProps, MapFrameProps, PdfViewProps } from './views';

export interface Http {
  baseUrl: string;
  adapter: AxiosAdapter;
  /** Adds bytes to a multipart body as its `file`, in the way this runtime's FormData takes them. */
  appendFile(form: FormData, bytes: Uint8Array, fileName: string): void;
}

/** A yes or no that the device reports, and that can change. */
export interface Signal {
  get(): boolean;
  subscribe(listener: (value: boolean) => void): Stop;
}

export interface Device {
  appVersion: string;
  id(): Promise<string>;
  /** False when it cannot be told. */
  isRooted(): boolean;
  /** BCP 47 tags, the preferred one first. */
  languages(): readonly string[];
}

export interface Handover {
  /** The number holds only digits and a leading plus. */
  call(phoneNumber: string): Promise<void>;
  /** Opens the device's maps app at "lat,lon" or at a written address. */
  directions(destination: string): Promise<void>;
  /** The share sheet on a phone, a download in a browser. */
  shareFile(file: {
    name: string;
    mime: string;
    bytes: Uint8Array;
  }): Promise<void>;
}

export interface MapKit {
  /** Shows the bundled map page. */
  Frame: ComponentType<MapFrameProps>;
  /** A file of the tile pack in base64, or null when the pack has no such file. */
  readPackFile(path: string): Promise<string | null>;
}

/** Everything that touches the device. Each entry point hands one to `App`. */
export interface Platform {
  clock: Clock;
  http: Http;
  online: Signal;
  foreground: Signal;
  device: Device;
  /** Secrets. Null means absent, and a rejection means unreadable. */
  keystore: KeyValueStore;
  /** Not encrypted, and gone after an uninstall. Never holds customer data. */
  preferences: KeyValueStore;
  handover: Handover;
  map: MapKit;
  DatePicker: ComponentType<DatePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
  newId(): string;
  reportCrash(error: unknown): void;
  /** Only a phone has a splash screen. */
  hideSplash?(): void;
  /** Only a browser has a page, whose language tells screen readers how to speak it. */
  declareLanguage?: (language: string) => void;
  /** What a visit needs. The desk has none. */
  field?: FieldKit;
  /** What a keyboard and a large screen add. A phone has none. */
  desk?: DeskKit;
}
