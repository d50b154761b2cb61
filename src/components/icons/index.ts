export * from './Avatar';
export * from './Icon';
export * from './IconDisc';
export * from './Logo';
