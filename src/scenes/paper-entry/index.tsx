export function PaperEntryScene(): null {
  return null;
}
