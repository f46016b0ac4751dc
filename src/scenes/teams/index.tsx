export function TeamsScene(): null {
  return null;
}
