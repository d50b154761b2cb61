export * from './Banner';
export * from './OfflineBanner';
export * from './ProgressBar';
export * from './StaleBanner';
export * from './ToastProvider';
