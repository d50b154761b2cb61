export {
  useEvidenceBytes,
  useEvidenceUri,
  type EvidenceSource,
} from './queries/evidence-queries';
export { RuntimeProvider, useRuntime } from './RuntimeProvider';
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
export { useAppDispatch, useAppSelector } from './typed-hooks';
