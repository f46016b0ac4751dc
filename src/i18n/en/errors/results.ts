export const resultsErrors = {};
