/** Compares two lists by index and returns the values that differ as audit text, or null if none does. */
export function describeChange(
  valuesBefore: string[],
  valuesAfter: string[],
): {valueBefore: string; valueAfter: string} | null {
  const isChanged = (_value: string, index: number): boolean =>
    valuesBefore[index] !== valuesAfter[index];
  return valuesBefore.some(isChanged)
    ? {
        valueBefore: valuesBefore.filter(isChanged).join(', '),
        valueAfter: valuesAfter.filter(isChanged).join(', '),
      }
    : null;
}
