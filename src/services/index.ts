export { isRefusal, type ApiFailure, type ApiResult } from './api/failure';
export { runtimeOf } from './runtime';
