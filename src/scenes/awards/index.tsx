export function AwardsScene(): null {
  return null;
}
