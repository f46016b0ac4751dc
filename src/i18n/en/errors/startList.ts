export const startListErrors = {};
