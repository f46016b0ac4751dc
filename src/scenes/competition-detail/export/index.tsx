export function ExportTab(): null {
  return null;
}
