export * from './builders';
export * from './client';
export * from './database';
export * from './test-server';
