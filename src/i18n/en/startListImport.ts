export const startListImport = {};
