export const scoreDetail = {};
