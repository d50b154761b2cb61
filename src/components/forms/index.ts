export * from './FormFailure';
export * from './FormFields';
export * from './input-kinds';
export * from './NewPasswordField';
