export * from './answer-field';
export * from './CaptureMap';
export * from './Delivery';
export * from './held-file';
export * from './LocationBlocked';
export * from './useAttempt';
export * from './useOutboxItem';
export * from './VisitSummary';
