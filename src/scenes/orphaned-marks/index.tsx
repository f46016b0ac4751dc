export function OrphanedMarksScene(): null {
  return null;
}
