export * from './ClientInput';
