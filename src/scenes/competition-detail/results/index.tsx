export function ResultsTab(): null {
  return null;
}
