export * from './gestures';
export * from './stage';
export * from './visit-steps';
