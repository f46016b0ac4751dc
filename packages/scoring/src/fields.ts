export const E_FIELDS = ['E1', 'E2', 'E3', 'E4'] as const;
export const FIELDS = [...E_FIELDS, 'D', 'NS'] as const;

export type EField = (typeof E_FIELDS)[number];
export type Field = (typeof FIELDS)[number];

export function isEField(field: Field): field is EField {
  return field !== 'D' && field !== 'NS';
}
