export type * from './basics';
export type * from './desk-kit';
export type * from './field-kit';
export type * from './platform';
export type * from './views';
export { systemClock } from './system-clock';
