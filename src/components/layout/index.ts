export * from './Column';
export * from './Divider';
export * from './Header';
export * from './Row';
export * from './Screen';
export * from './Section';
