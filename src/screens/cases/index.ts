export const CasesScreen = () => null;
export const CaseDetailScreen = () => null;
