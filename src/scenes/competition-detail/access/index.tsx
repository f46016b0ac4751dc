export function AccessTab(): null {
  return null;
}
