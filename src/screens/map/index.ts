export const MapScreen = () => null;
