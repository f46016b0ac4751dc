import {colors} from 'theme';

const MEDAL_COLORS = [colors.gold, colors.silver, colors.bronze];

export function getRankColor(rank: number | null): string {
  return MEDAL_COLORS[(rank ?? 0) - 1] ?? colors.text;
}
