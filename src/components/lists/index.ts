export * from './CardList';
export * from './ListWithPane';
export * from './PagedList';
export * from './RefreshButton';
export * from './TableOrCards';
