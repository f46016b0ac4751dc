export function StartListTab(): null {
  return null;
}
