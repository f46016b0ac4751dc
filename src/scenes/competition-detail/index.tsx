export function CompetitionDetailScene(): null {
  return null;
}
