export * from './DetailRow';
export * from './MenuRow';
