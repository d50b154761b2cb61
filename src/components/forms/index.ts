export * from './FormFailure';
export * from './FormFields';
