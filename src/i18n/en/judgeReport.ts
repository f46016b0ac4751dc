export const judgeReport = {};
