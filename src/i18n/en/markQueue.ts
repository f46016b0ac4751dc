export const markQueue = {};
