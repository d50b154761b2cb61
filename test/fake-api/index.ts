export { createFakeApi, type FakeApi } from './create-fake-api';
export * from './samples';
