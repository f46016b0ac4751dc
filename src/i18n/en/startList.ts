export const startList = {};
