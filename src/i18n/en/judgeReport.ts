export const judgeReport = {
  title: 'Judges’ report',
  description:
    'A distance is the judge’s deduction less the panel’s: plus is stricter, minus is milder. A mark that equals a counting mark is not counted as dropped. Only administrators see this report.',
  columns: {
    routineCount: 'Routines',
    meanSignedDistance: 'Mean distance',
    meanAbsoluteDistance: 'Mean absolute',
    droppedHighCount: 'Dropped high',
    droppedLowCount: 'Dropped low',
    correctionCount: 'Corrections',
  },
  empty: {
    title: 'No E marks yet',
    message: 'Each E judge appears here after sending a mark.',
  },
};
