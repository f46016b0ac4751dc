export const audit = {
  title: 'Audit log',
  judge: 'Judge',
  action: 'Action',
  allGymnasts: 'All gymnasts',
  allJudges: 'All judges',
  allActions: 'All actions',
  refresh: 'Refresh',
  loadOlder: 'Show older entries',
  change: '%{before} → %{after}',
  quotedReason: '“%{reason}”',
  empty: {
    title: 'No entries yet',
    message: 'Every mark and every change is recorded here.',
  },
  noMatches: 'No entry matches',
};
