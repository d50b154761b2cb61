export * from './Banner';
export * from './OfflineBanner';
export * from './ProgressBar';
export * from './ToastProvider';
