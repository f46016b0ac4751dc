export const paperEntry = {};
