export function RankingsScene(): null {
  return null;
}
