export function StartListImportScene(): null {
  return null;
}
