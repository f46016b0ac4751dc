export function ProgressTab(): null {
  return null;
}
