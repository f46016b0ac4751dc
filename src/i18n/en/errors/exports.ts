export const exportsErrors = {};
