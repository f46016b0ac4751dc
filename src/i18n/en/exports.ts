export const exportsMessages = {
  exportResults: 'Export the results',
  printPassSlips: 'Print slips (PDF)',
  shareFailed:
    'This device could not save or share the file. Check its free storage and try again.',
};
