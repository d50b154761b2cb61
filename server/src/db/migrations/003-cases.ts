export const cases = ``;
