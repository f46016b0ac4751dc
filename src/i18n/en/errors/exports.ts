export const exportsErrors = {
  NOTHING_TO_EXPORT: 'There is nothing to export for this selection yet.',
};
