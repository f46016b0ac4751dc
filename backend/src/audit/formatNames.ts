/** Formats the names of `records` as one audit value. */
export function formatNames(records: readonly {name: string}[]): string {
  return records.map(record => record.name).join(', ');
}
