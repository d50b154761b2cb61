export const AllCasesScreen = () => null;
export const CaseFileScreen = () => null;
export const CaseFormScreen = () => null;
