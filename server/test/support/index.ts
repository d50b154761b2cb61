export { northOf } from '../../../dev/north-of';
export { clientFor } from '../../../dev/route-client';
export * from './builders';
export * from './database';
export * from './test-server';
