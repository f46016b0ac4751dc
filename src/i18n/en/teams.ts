export const teams = {
  title: 'Teams',
  empty: {
    title: 'No team ranking',
    message:
      'A team ranking adds up each team’s best totals on every apparatus. It can span several categories.',
    noCategories:
      'Add the start list first. Then you can form teams from its gymnasts.',
  },
  ranking: {
    label: 'Team ranking',
    add: 'Add team ranking',
    edit: 'Edit team ranking',
    countingScores: 'Totals that count',
    rule: {
      one: 'A team’s best total counts on each apparatus.',
      other: 'A team’s best %{count} totals count on each apparatus.',
    },
    noTeams:
      'There are no teams yet. Make one for each club, or add them by hand.',
    categoryRemoved:
      'The gymnasts of a category that you take out leave their teams.',
    deleteMessage:
      'Its teams and their penalties are deleted too. The gymnasts and their marks stay.',
  },
  clubTeams: {
    title: 'Make teams from clubs',
    message: {
      one: '%{count} gymnast with no team joins one named after the club. Guests and withdrawn gymnasts are left out.',
      other:
        '%{count} gymnasts with no team join teams named after their clubs. Guests and withdrawn gymnasts are left out.',
    },
    confirm: 'Make teams',
  },
  team: {
    add: 'Add team',
    edit: 'Edit team',
    deleteMessage: 'Its gymnasts keep their marks and are left without a team.',
  },
  penalty: {
    title: 'Team penalty',
    label: 'Penalty',
    hint: 'Taken once from the team’s total.',
    invalid: 'Enter a number from 0 to %{maximum}.',
    attire: 'Attire not uniform',
    startOrder: 'Wrong start order',
    remove: 'Undo penalty',
    removeMessage: '%{name} gets %{penalty} back.',
  },
};
