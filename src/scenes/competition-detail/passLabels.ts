export function addApparatusPrefix(
  apparatusName: string,
  position: string,
): string {
  return `${apparatusName} – ${position}`;
}

/** Returns a label that the administrator typed unchanged. */
export function removeApparatusPrefix(
  apparatusName: string,
  label: string,
): string {
  const prefix = addApparatusPrefix(apparatusName, '');
  return label.startsWith(prefix) ? label.slice(prefix.length) : label;
}
