export function CompetitionListScene(): null {
  return null;
}
