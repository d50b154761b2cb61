export {
  useEvidenceBytes,
  useEvidenceUri,
  type EvidenceSource,
} from './queries/evidence-queries';
export { RuntimeProvider, useField, useRuntime } from './RuntimeProvider';
export * from './selectors/case-selectors';
export * from './selectors/outbox-selectors';
export * from './selectors/visit-selectors';
export {
  selectCaptureProgress,
  selectFix,
  selectLocationBlocker,
  type CaptureProgress,
  type LocationBlocker,
} from './slices/position-slice';
export {
  passwordPromptSet,
  rootedWarningSet,
  selectOrganisation,
  selectSession,
  selectUser,
} from './slices/session-slice';
export {
  selectSettings,
  settingsChanged,
  type Settings,
} from './slices/settings-slice';
export { selectStartup } from './slices/startup-slice';
export { selectSyncStatus } from './slices/sync-status-slice';
export { selectDamagedCount, selectSaveState } from './slices/visits-slice';
export { useAppDispatch, useAppSelector } from './typed-hooks';
