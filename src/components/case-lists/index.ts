export * from './AddCaseButtons';
export * from './CaseMarks';
export * from './useCaseColumns';
export * from './WorkloadCard';
