export const markEntry = {};
