export { AllCasesScreen } from './AllCasesScreen';
export { CaseFileScreen } from './CaseFileScreen';
export { CaseFormScreen } from './CaseFormScreen';
