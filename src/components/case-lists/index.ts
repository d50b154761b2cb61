export * from './AddCaseButtons';
export * from './CaseCardList';
export * from './CaseMarks';
export * from './RefreshButton';
export * from './SearchResults';
export * from './SubmittedCard';
export * from './useCaseColumns';
export * from './WorkloadCard';
