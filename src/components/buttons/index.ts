export * from './Button';
export * from './IconButton';
export * from './KeyCap';
export * from './LinkButton';
export * from './Touchable';
