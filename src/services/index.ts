export { isRefusal, type ApiFailure, type ApiResult } from './api/failure';
export { runtimeOf } from './runtime';
export type { Mishap } from './visits/mishap';
export {
  filesOf,
  type Visit,
  type VisitFault,
  type VisitFile,
} from './visits/visit';
export { problemsOf } from './visits/visit-stages';
