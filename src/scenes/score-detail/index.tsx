export function ScoreDetailScene(): null {
  return null;
}
