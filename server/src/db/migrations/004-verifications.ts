export const verifications = ``;
