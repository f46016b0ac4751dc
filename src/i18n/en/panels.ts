export const panels = {
  title: 'Apparatus',
  add: 'Add apparatus',
  order: 'Apparatus order',
  orderHint: 'A category with an order of its own keeps it.',
  deleteMessage:
    'It is removed from every category, and its judges’ passes are revoked.',
  unused: 'No category uses it yet',
  noCategories:
    'The start list’s categories will get these apparatus and panels.',
  empty: {
    title: 'No apparatus yet',
    message:
      'Choose a set. With girls and boys, start with either; you can then give some categories the other.',
  },
  sets: {
    title: 'Apparatus set',
    women: 'Women’s apparatus',
    men: 'Men’s apparatus',
    apply: 'Use this set',
    hint: 'The chosen categories get exactly these apparatus. Women and men share floor and vault.',
    hintWithoutCategories:
      'This replaces the current apparatus. To use both sets, add the start list first.',
  },
  panel: 'Panel',
  editPanel: 'Edit panel',
  editAllPanels: 'Edit all panels',
  allApparatus: 'Every apparatus',
  eJudges: 'E judges',
  eJudgeCount: {
    one: '%{count} E judge',
    other: '%{count} E judges',
  },
  fieldList: 'Fields: %{fields}',
  hasNs: 'Neutral deductions (NS)',
  hasNsHint: 'Without this field, NS is always 0.',
  withoutNs: 'no NS',
  attempts: 'Attempts',
  oneAttempt: '1 attempt',
  twoAttempts: '2 attempts',
  mixedPanels:
    'These panels differ at the moment. Saving gives them all the settings above.',
  unassigned: 'No judge',
  partlyAssigned: 'Not all categories',
  assign: {
    title: 'Who marks %{field}?',
    noPasses:
      'This apparatus has no passes yet. Create one here, or issue them all at once on the Access tab.',
    onlyField: 'Its only field. Give it another first, or revoke it.',
  },
  removeField: {
    title: 'A judge leaves',
    hint: 'Carry on with a smaller panel',
    message:
      'Routines that have this judge’s mark keep it. All others are scored without the field. Have any waiting marks sent first.',
    field: 'The judge’s field',
    confirm: 'Remove field',
  },
  links: {
    title: 'More set-up',
    description: 'A small competition needs none of this.',
    Categories: 'Scoring rules, merging and splitting',
    Schedule: 'Who starts when, and on which apparatus',
    Teams: 'Team rankings, members and penalties',
  },
};
