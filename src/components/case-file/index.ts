export * from './ActionRow';
export * from './AssigneeField';
export * from './CaseFileView';
export * from './ChangeCasesDialog';
export * from './CasePane';
