export const consoleMessages = {};
