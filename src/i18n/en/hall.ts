export const hall = {
  title: 'Hall screen',
  leave: 'Leave the hall screen',
  latestScores: 'Latest scores',
  noScore: 'No score yet',
  noRankings: 'Rankings appear with the first score',
  rank: 'Place %{rank} overall',
  page: 'Page %{number} of %{pageCount}',
};
