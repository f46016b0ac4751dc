export const awards = {
  title: 'Awards',
  startFrom: 'Start from',
  startRank: 'Start from place %{rank}',
  rank: 'Place %{rank}',
  hidden: 'Hidden from viewers: %{name}',
  shared: 'Shared by %{count}',
  nextRank: 'Next: place %{rank}',
  previousRank: 'Previous place',
  keyboardHint: 'The arrow keys step through the places too.',
  provisional: 'These results are not final. Places can still change.',
  empty: {
    title: 'Nobody has a place yet',
    message: 'Come back once routines have been scored.',
  },
};
