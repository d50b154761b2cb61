export * from './Checkbox';
export * from './ChoiceChips';
export * from './DateField';
export * from './Dropdown';
export * from './FieldError';
export * from './FieldFrame';
export * from './SearchField';
export * from './TextField';
