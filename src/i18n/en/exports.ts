export const exportsMessages = {};
