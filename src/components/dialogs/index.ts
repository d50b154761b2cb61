export * from './ConfirmProvider';
export * from './Dialog';
