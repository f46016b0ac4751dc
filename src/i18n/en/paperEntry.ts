export const paperEntry = {
  title: 'Paper slips',
  reason: 'Reason for these slips',
  instructions:
    'Press Enter after the number and after each mark. A field left empty stays as it is.',
  suggested: 'Next in start order',
  allFinished:
    'Every routine on this apparatus is finished. Type a number to correct one.',
  save: 'Save slip',
  errors: {
    unknownNumber: 'No gymnast has this number.',
    notOnApparatus: 'This gymnast does not compete on this apparatus.',
    notStored:
      'This device could not store the slip. Keep the app open until the slip is saved.',
    noMarks: 'Type at least one mark.',
  },
  check: {
    title: 'Check this slip',
    replaces: '%{field}: %{after} replaces the sent mark %{before}.',
    confirm: 'Save anyway',
  },
  typed: 'Typed slips',
  noneTyped:
    'Slips appear here as you type them. They stay on this device until the server has them.',
  saved: 'Saved',
  notSaved: 'Not saved',
  conflict: 'A judge’s mark or a correction arrived first.',
  review: 'Review',
  discard: {
    action: 'Discard',
    title: 'Discard this slip?',
    message: 'Its marks have not been saved.',
  },
};
