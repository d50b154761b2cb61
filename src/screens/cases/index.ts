export { CaseDetailScreen } from './CaseDetailScreen';
export { CasesScreen } from './CasesScreen';
