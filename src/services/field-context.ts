import type { FieldKit, Platform } from '../platform';
import type { AppStore } from '../redux/create-store';
import type { Api } from './api/signed-calls';
import type { EvidenceFiles } from './vault/evidence-files';
import type { VisitLedger } from './visits/visit-ledger';

/** What the services of a phone share, once its encrypted storage is open. */
export interface FieldContext {
  platform: Platform;
  kit: FieldKit;
  store: AppStore;
  api: Api;
  ledger: VisitLedger;
  files: EvidenceFiles;
}
