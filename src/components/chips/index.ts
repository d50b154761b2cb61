export * from './Chip';
export * from './FlagChip';
export * from './OutcomeChip';
export * from './StatusChip';
