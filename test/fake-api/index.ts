export { createFakeApi } from './create-fake-api';
export * from './samples';
