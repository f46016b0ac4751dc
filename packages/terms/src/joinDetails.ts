/** Joins the truthy `parts` into one line. */
export function joinDetails(
  ...parts: (string | number | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
