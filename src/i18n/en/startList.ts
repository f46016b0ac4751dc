export const startList = {
  add: 'Add gymnast',
  import: 'Import',
  search: 'Search gymnasts',
  searchPlaceholder: 'Number, name or club',
  moreActions: 'Import, categories, squads and teams',
  hidden: 'Hidden',
  reinstated: '%{name} is back in the competition',
  empty: {
    title: 'No gymnasts yet',
    message:
      'Import the start list from a CSV file, an Excel workbook or pasted rows, or add gymnasts one by one.',
  },
  noMatches: {
    title: 'Nobody matches',
    message: 'Try a start number, or part of a name or club.',
  },
  actions: {
    edit: 'Edit',
    withdraw: 'Withdraw',
    reinstate: 'Undo withdrawal',
    showAuditLog: 'Audit log',
    delete: 'Delete',
    erase: 'Erase personal data',
  },
  withdraw: {
    title: 'Withdraw this gymnast?',
    message:
      'Finished scores stay. All other routines count as “did not start”. You can undo this.',
    done: '%{name} is withdrawn',
  },
  delete: {
    title: 'Delete this gymnast?',
    message:
      'The entry is removed from the start list. A gymnast who already has marks is withdrawn instead, so no mark is lost.',
    done: '%{name} deleted',
    withdrawnInstead:
      '%{name} has marks, and was withdrawn instead of deleted.',
  },
  erase: {
    title: 'Erase personal data?',
    message:
      'The name, club and birth year are removed for good, from the results and the audit log too. The start number and the scores stay. This cannot be undone.',
    done: 'Personal data erased',
  },
  form: {
    editTitle: 'Edit gymnast',
    newCategory: 'New category…',
    newCategoryName: 'Name of the new category',
    categoryRequired: 'Choose a category.',
    startNoTaken: 'Another gymnast has this number.',
    automaticSquad: 'Automatic',
    automaticSquadHint:
      'A squad of this category, with the same team or club if possible.',
    leavingTeam:
      'This team is not ranked in the chosen category, so the gymnast cannot stay in it.',
    guestHint: 'Is scored and listed, but takes no place.',
    hidden: 'Hidden from viewers',
    hiddenHint: 'Hall screens show no name, number or club.',
    added: '%{name} added',
    saved: 'Changes saved',
  },
  imports: {
    title: 'Undo an import',
    label: 'Imports',
    message:
      'This removes the gymnasts of the import, with any changes made to them since. Categories, rounds, squads and teams that it created go too, unless they are still in use.',
    hasMarks: 'Already has marks',
    undo: 'Undo import',
    undone: 'Import undone',
  },
};
