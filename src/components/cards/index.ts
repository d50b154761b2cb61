export * from './Card';
export * from './CaseCard';
export * from './SummaryCard';
