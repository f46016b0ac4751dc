export const rankings = {
  title: 'Rankings',
  teamRanking: 'Team ranking',
  incomplete: 'Incomplete',
  unranked: 'Not ranked',
  attempts: 'Attempts: %{totals}',
  noGymnasts: 'No gymnasts in this category yet',
  noTeams: 'No teams in this ranking yet',
  chooseAnother: 'Choose another category above.',
  empty: {
    title: 'No rankings yet',
    message: 'They appear here as soon as the start list has gymnasts.',
  },
  withheld: {
    title: 'Results are held back until the awards',
    message: 'They appear here as soon as the administrator releases them.',
    adminNotice: 'Held back: viewers and judges cannot see this ranking.',
  },
  team: {
    showDetails: 'Show which totals count',
    rule: {
      one: 'The best total on each apparatus counts. The others are struck through.',
      other:
        'The best %{count} totals on each apparatus count. The others are struck through.',
    },
    hiddenMembers: 'The sums include gymnasts who are not listed.',
    dropped: '%{total}, does not count',
    penalty: 'Team penalty −%{penalty}',
  },
};
