import { randomUUID } from 'node:crypto';
import type {
  CameraHandle,
  FieldKit,
  Http,
  PermissionName,
  PermissionState,
  Platform,
  Signal,
} from '../../src/platform';
import { sampleJpeg, samplePdf } from '../fake-api/samples';
import { createLife, type Life } from './app-life';
import type { FakeClock } from './fake-clock';
import { createFakeGps } from './fake-gps';
import { createFakeStorage } from './fake-storage';
import {
  cameraViewOver,
  DatePicker,
  mapFrameOver,
  PdfView,
} from './fake-views';
import { nodeCryptography } from './node-cryptography';

function createSwitch() {
  const listeners = new Set<(value: boolean) => void>();
  let value = true;
  return {
    get: () => value,
    set(next: boolean) {
      if (next !== value) {
        value = next;
        [...listeners].forEach(listener => listener(next));
      }
    },
    mount: (life: Life): Signal => ({
      get: () => value,
      subscribe(listener) {
        listeners.add(listener);
        return life.own(() => listeners.delete(listener));
      },
    }),
  };
}

/** A phone in memory. Its fields steer it, and what it stores outlives `restart`. */
export function createFakePhone({
  clock,
  http,
}: {
  clock: FakeClock;
  http: Http;
}) {
  const deviceId = randomUUID();
  const storage = createFakeStorage();

  const camera = {
    /** Makes the next photo. Throw in it for a camera that fails. */
    shoot: (): Uint8Array | Promise<Uint8Array> => sampleJpeg(),
    stamps: [] as string[],
    capture: (async ({ stamp }) => {
      camera.stamps.push(stamp);
      return storage.looseFile(await camera.shoot());
    }) satisfies CameraHandle['capture'],
  };

  const phone = {
    clock,
    storage,
    camera,
    gps: createFakeGps(clock),
    online: createSwitch(),
    foreground: createSwitch(),
    /** How far the user has set the phone's clock from the true time. */
    clockOffsetMs: 0,
    rooted: false,
    languages: ['en-IN'],
    permissions: { location: 'granted', camera: 'granted' } as Record<
      PermissionName,
      PermissionState
    >,
    /** What the user picks next. Null is a picker closed without a choice. */
    picks: {
      image: (): Uint8Array | null => sampleJpeg(),
      file: (): Uint8Array | null => samplePdf(),
    },
    /** What the app has handed to the system. */
    handed: {
      calls: [] as string[],
      directions: [] as string[],
      files: [] as { name: string; mime: string; bytes: Uint8Array }[],
      settings: [] as string[],
      mapMessages: [] as string[],
      crashes: [] as unknown[],
    },
    /** Gives the app a turn in the background, as the system does now and then. */
    backgroundTurn: async () => {},
  };

  function fieldKit(life: Life): FieldKit {
    const { store, folder } = storage.mount(life);
    const permission = (name: PermissionName) =>
      life.ask(() => phone.permissions[name]);
    const pick = (kind: 'image' | 'file') => () =>
      life.ask(() => {
        const bytes = phone.picks[kind]();
        return bytes && storage.looseFile(bytes);
      });
    return {
      store,
      folder,
      crypto: nodeCryptography,
      gps: { watch: (...listeners) => life.own(phone.gps.watch(...listeners)) },
      permissions: {
        check: permission,
        request: permission,
        openSettings: async page => void phone.handed.settings.push(page),
      },
      CameraView: cameraViewOver(camera),
      pickers: { pickImage: pick('image'), pickFile: pick('file') },
      onBackgroundTurn(task) {
        phone.backgroundTurn = task;
        return life.own(() => (phone.backgroundTurn = async () => {}));
      },
    };
  }

  function boot(life: Life): Platform {
    const { keystore, preferences } = storage.mount(life);
    const { handed } = phone;
    return {
      clock: {
        now: () => clock.now() + phone.clockOffsetMs,
        elapsed: clock.elapsed,
        after: (ms, run) => life.own(clock.after(ms, run)),
      },
      http: {
        ...http,
        adapter: config =>
          life.ask(() =>
            phone.online.get()
              ? http.adapter(config)
              : Promise.reject(new Error('Network Error')),
          ),
      },
      online: phone.online.mount(life),
      foreground: phone.foreground.mount(life),
      device: {
        appVersion: '1.0.0',
        id: async () => deviceId,
        isRooted: () => phone.rooted,
        languages: () => phone.languages,
      },
      keystore,
      preferences,
      handover: {
        call: async number => void handed.calls.push(number),
        directions: async place => void handed.directions.push(place),
        shareFile: async file => void handed.files.push(file),
      },
      map: {
        Frame: mapFrameOver(handed.mapMessages),
        readPackFile: async () => null,
      },
      DatePicker,
      PdfView,
      newId: () => randomUUID(),
      reportCrash: error => void handed.crashes.push(error),
      field: fieldKit(life),
    };
  }

  let life = createLife();
  const running = Object.assign(phone, {
    platform: boot(life),

    /** Kills the app where it stands, and gives the platform for its next start. */
    restart(): Platform {
      life.end();
      life = createLife();
      running.platform = boot(life);
      return running.platform;
    },
  });
  return running;
}

export type FakePhone = ReturnType<typeof createFakePhone>;
