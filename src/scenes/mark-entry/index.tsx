export function MarkEntryScene(): null {
  return null;
}
