export const checks = ``;
