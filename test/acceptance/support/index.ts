export * from './gestures';
export * from './sights';
export * from './stage';
export * from './visit-steps';
