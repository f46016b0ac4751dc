export const resultsErrors = {
  CATEGORY_UNFINISHED:
    'Some routines in this category are unfinished or under review. Finish them first, or mark them as did not start.',
};
