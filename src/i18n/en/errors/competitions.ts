export const competitionsErrors = {};
