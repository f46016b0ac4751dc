export const schedule = {
  title: 'Rounds & squads',
  squads: 'Squads',
  empty: {
    title: 'Everyone is one squad',
    message:
      'That is enough for a small competition. Add a round to have several squads rotate through the apparatus.',
  },
  round: {
    add: 'Add round',
    edit: 'Edit round',
    day: 'Day',
    startTime: 'Start time',
    startTimeHint: 'For example 9:30 or 1400',
    invalidTime: 'Enter a time such as 9:30 or 1400.',
    rotateOrder: 'Rotate the start order',
    rotateOrderHint: 'Whoever went first goes last on the next apparatus.',
    noSquads:
      'This round has no squads yet. Fill them automatically, or add them by hand.',
    noGymnasts: 'Add the start list first. Then you can fill the squads.',
    deleteMessage:
      'Its squads are deleted too. The gymnasts and their marks stay.',
  },
  fill: {
    title: 'Fill automatically',
    squadCount: 'Number of squads',
    size: '%{gymnasts}, about %{size} in a squad',
    hint: 'Squads get even sizes and one apparatus set each. Teams stay together, and clubs as far as the sizes allow.',
    replaces: 'This replaces the round’s squads and their start order.',
    movedCount: {
      one: '%{count} gymnast moves here from another round.',
      other: '%{count} gymnasts move here from other rounds.',
    },
    confirm: 'Fill squads',
  },
  squad: {
    add: 'Add squad',
    edit: 'Edit squad',
    editHint: 'Name and first apparatus',
    start: 'First: %{name}',
    firstApparatus: 'First apparatus',
    firstApparatusHint:
      '“Automatic” takes a free apparatus, or a rest if none is free.',
    automatic: 'Automatic',
    addMembers: 'Add gymnasts',
    deleteMessage:
      'Its gymnasts keep their marks and are left without a squad. The other squads’ rest slots may move.',
  },
  move: {
    title: 'Move to another squad',
    hint: 'The gymnast goes last in the start order and keeps all marks.',
    confirm: 'Move',
  },
  unassigned: {
    title: 'No squad',
    hint: 'listed after the last round',
  },
  plan: {
    title: 'Rotation plan',
    rest: 'Rest',
    conflict: 'Clash',
    conflictCount: {
      one: 'Two squads meet on one apparatus',
      other: 'Squads meet on one apparatus %{count} times',
    },
    conflictHint:
      'One has to wait unless you have that apparatus twice. Change a first apparatus, or move a squad’s gymnasts to another round.',
  },
};
