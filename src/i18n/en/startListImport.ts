export const startListImport = {
  title: 'Import start list',
  importRows: {
    one: 'Import %{count} valid row',
    other: 'Import %{count} valid rows',
  },
  readyCount: {
    zero: 'No row can be imported yet',
    one: '%{count} gymnast is ready to import',
    other: '%{count} gymnasts are ready to import',
  },
  skippedCount: {one: '%{count} row skipped', other: '%{count} rows skipped'},
  rowCount: {one: '%{count} row', other: '%{count} rows'},
  rowNumber: 'Row %{rowNumber}',
  columnLetter: 'Column %{letter}',
  replaceList: 'Change',
  sheet: 'Sheet',
  showMore: 'Show %{count} more',
  limitReached:
    'Nothing was imported. A competition holds at most %{gymnastCount} gymnasts, %{categoryCount} categories, %{teamCount} teams and %{roundCount} rounds of %{squadCount} squads. Check the columns.',
  source: {
    fileTitle: 'From a file',
    fileHint:
      'An Excel workbook (.xlsx) or a CSV file in UTF-8, with up to 2,000 gymnasts and 5 MB. You check a preview before anything is added.',
    chooseFile: 'Choose file',
    pasteTitle: 'Or paste rows',
    pasteHint: 'Copy the rows in your spreadsheet, with their column titles.',
    pastePlaceholder: 'Paste here',
    pastedName: 'Pasted rows',
    readPasted: 'Preview pasted rows',
    uploading: 'Sending the list…',
    percent: '%{value}%',
    reading: 'Reading the list…',
  },
  fields: {
    fullName: 'Full name',
    lastNamePrefix: 'Surname prefix',
    secondLastName: 'Second surname',
  },
  mapping: {
    title: 'Columns',
    hint: 'Guessed from the titles. Change any that are wrong.',
    noColumn: 'Not used',
    nameMissing:
      'No column with names was recognised. Under “Columns”, choose the one that holds the full name or the last name.',
    lastNameFirst: 'Last name comes first',
    twoSurnames: 'Names have two surnames',
    assignNumbers: 'Assign missing start numbers',
    defaultCategory: 'Category for rows without one',
    fallbackCategory: 'Open',
    more: 'More options',
    moreSummary: 'Other columns, header row, group titles',
    headerRow: 'Row with the column titles',
    noHeaderRow: 'The list has none',
    titleRows: 'Use titles between the rows as',
    ignoreTitleRows: 'Not used',
  },
  created: {
    categories: {one: 'New category', other: '%{count} new categories'},
    rounds: {one: 'New round', other: '%{count} new rounds'},
    squads: {one: 'New squad', other: '%{count} new squads'},
    teams: {one: 'New team', other: '%{count} new teams'},
    teamRanking:
      'A team’s best %{scoreCount} scores count on each apparatus. You can change this under Teams.',
    more: '%{names} and %{count} more',
  },
  skipped: {
    empty: 'empty',
    title: 'title',
    repeatedHeader: 'repeated header',
    separatorHint: '“sep=” line',
    total: 'total',
  },
  preview: {
    title: 'Preview',
    range: 'The first %{shownCount} of %{totalCount} rows',
    row: 'Row',
    invalid: 'Has errors',
  },
  errors: {
    title: {one: '%{count} row has errors', other: '%{count} rows have errors'},
    hint: 'Rows with errors are left out. They are numbered as in your spreadsheet.',
  },
  causes: {
    VALUE_MISSING: '%{field} is missing.',
    TEXT_TOO_LONG:
      '“%{value}” is too long. A name has at most 80 characters, a club 120.',
    CONTROL_CHARACTER:
      '“%{value}” contains an invisible control character. Type it again.',
    TEXT_GARBLED:
      '“%{value}” was garbled when the file was saved earlier. Correct its accents.',
    FORMULA_ERROR: '“%{value}” is a formula error, not a value.',
    EXTRA_CELL:
      '“%{value}” stands beyond the last column title. A comma or semicolon in a cell may have shifted the row.',
    BIRTH_YEAR_INVALID: '“%{value}” is not a year or a date of birth.',
    START_NO_INVALID:
      '“%{value}” is not a start number. Use a whole number from 1 to 99999.',
    START_NO_DUPLICATE:
      'Duplicate start number %{value}: row %{firstRowNumber} already has it.',
    START_NO_TAKEN: 'Start number %{value} is already on the start list.',
  },
  result: {
    imported: {one: '%{count} gymnast added', other: '%{count} gymnasts added'},
    leftOut: {
      one: '%{count} row was not imported',
      other: '%{count} rows were not imported',
    },
    hint: 'Correct and paste only these rows with the column titles, or add the gymnasts by hand.',
  },
};
