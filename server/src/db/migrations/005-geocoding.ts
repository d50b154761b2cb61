export const geocoding = ``;
