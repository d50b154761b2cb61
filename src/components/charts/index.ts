export * from './BarList';
export * from './Donut';
export * from './slice';
