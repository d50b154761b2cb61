import BootSplash from 'react-native-bootsplash';
import { randomUUID } from 'react-native-quick-crypto';
import type { Platform } from '../platform';
import { systemClock } from '../system-clock';
import { onBackgroundTurn } from './background-turns';
import { readBuildSettings } from './build-settings';
import { CalendarPicker } from './CalendarPicker';
import { startCrashReports } from './crash-reports';
import { cryptography } from './cryptography';
import { device, foreground } from './device';
import { EvidenceCamera } from './EvidenceCamera';
import { evidenceFolder } from './evidence-folder';
import { gps } from './gps';
import { handover } from './handover';
import { keystore } from './keystore';
import { mapKit } from './map-kit';
import { encryptedStore, openPreferences } from './mmkv-stores';
import { httpTo, watchConnection } from './network';
import { PdfPages } from './PdfPages';
import { permissions } from './permissions';
import { pickers } from './pickers';

export function createNativePlatform(): Platform {
  const { apiUrl, sentryDsn } = readBuildSettings();
  return {
    reportCrash: startCrashReports(sentryDsn, device.appVersion),
    clock: systemClock,
    http: httpTo(apiUrl),
    online: watchConnection(),
    foreground,
    device,
    keystore,
    preferences: openPreferences(),
    handover,
    map: mapKit,
    DatePicker: CalendarPicker,
    PdfView: PdfPages,
    newId: () => randomUUID(),
    hideSplash: () => void BootSplash.hide({ fade: true }),
    field: {
      gps,
      permissions,
      CameraView: EvidenceCamera,
      pickers,
      folder: evidenceFolder,
      store: encryptedStore,
      crypto: cryptography,
      onBackgroundTurn,
    },
  };
}
