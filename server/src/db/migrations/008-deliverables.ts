export const deliverables = ``;
