import type { ComponentType, Ref } from 'react';
import type { KeyValueStore, Stop } from './basics';

export interface Fix {
  lat: number;
  lon: number;
  /** Zero or less means unknown. */
  accuracyM: number;
  /** The fix's own time, which need not agree with the device's clock. */
  fixedAt: number;
  mocked: boolean;
}

export type LocationFault = 'denied' | 'switched_off' | 'unavailable';

export interface Gps {
  /** About a fix a second. The first may be an old, cached one. Only one watch may run at a time. */
  watch(
    onFix: (fix: Fix) => void,
    onFault: (fault: LocationFault) => void,
  ): Stop;
}

export type PermissionName = 'location' | 'camera';

/** After `denied` the system may ask again; after `blocked` only its settings can grant it. */
export type PermissionState = 'granted' | 'approximate' | 'denied' | 'blocked';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionState>;
  request(name: PermissionName): Promise<PermissionState>;
  openSettings(page: 'app' | 'location_switch'): Promise<void>;
}

/** Plaintext left by the camera or a picker. Whoever receives it discards it. */
export interface LooseFile {
  sizeBytes: number;
  read(position: number, length: number): Promise<Uint8Array>;
  discard(): Promise<void>;
}

export interface ShotOptions {
  stamp: string;
  longEdgePx: number;
}

export interface CameraHandle {
  /** An upright JPEG with the stamp's lines drawn on it. */
  capture(options: ShotOptions): Promise<LooseFile>;
}

/** Fills its parent. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  active: boolean;
  onReady: () => void;
  onError: () => void;
}

/** Each resolves to null when the user cancels. */
export interface Pickers {
  pickImage(): Promise<LooseFile | null>;
  pickFile(): Promise<LooseFile | null>;
}

/** The app's private folder for evidence. Names are relative to it. */
export interface EvidenceFolder {
  /** Creates the file when it is absent. */
  append(name: string, bytes: Uint8Array): Promise<void>;
  read(name: string, position: number, length: number): Promise<Uint8Array>;
  /** Does nothing when the file is absent. */
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
  freeBytes(): Promise<number>;
  /** Deletes the plaintext that the camera, pickers, previews and sharing left behind. */
  sweepLooseFiles(): Promise<void>;
}

export interface OpenStore extends KeyValueStore {
  keys(): Promise<string[]>;
}

export interface EncryptedStore {
  exists(): Promise<boolean>;
  /** The key is 32 ASCII characters. A wrong one can look like an empty store. */
  open(key: string): Promise<OpenStore>;
  erase(): Promise<void>;
}

export interface CipherInput {
  key: Uint8Array;
  nonce: Uint8Array;
  associatedData: Uint8Array;
  data: Uint8Array;
}

export interface Cryptography {
  randomBytes(length: number): Uint8Array;
  createSha256(): { update(bytes: Uint8Array): void; hex(): string };
  /** AES-256-GCM, with the 16-byte tag after the ciphertext. */
  encrypt(input: CipherInput): Uint8Array;
  /** Throws when the tag does not match. */
  decrypt(input: CipherInput): Uint8Array;
}

export interface FieldKit {
  gps: Gps;
  permissions: Permissions;
  CameraView: ComponentType<CameraViewProps>;
  pickers: Pickers;
  folder: EvidenceFolder;
  store: EncryptedStore;
  crypto: Cryptography;
  /** Runs the task now and then while the app is in the background, where the system allows. */
  onBackgroundTurn(task: () => Promise<void>): Stop;
}
