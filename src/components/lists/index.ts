export * from './CardList';
export * from './ListCell';
export * from './ListWithPane';
export * from './PagedList';
export * from './RefreshButton';
export * from './TableOrCards';
