export const VisitScreen = () => null;
