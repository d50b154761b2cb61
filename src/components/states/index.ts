export * from './EmptyState';
export * from './ErrorState';
export * from './Loaded';
export * from './LoadingState';
