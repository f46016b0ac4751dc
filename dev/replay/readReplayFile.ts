import {FIELDS, parseDecimal, type MarkValues} from '@chalkmark/scoring';
import {readFileSync} from 'node:fs';
import Papa from 'papaparse';
import * as z from 'zod';

const rowSchema = z.object({
  start_no: z.coerce.number().int().min(1),
  first_name: z.string(),
  last_name: z.string(),
  club: z.string(),
  team: z.string().trim(),
  category: z.string().trim(),
  apparatus: z.string().trim(),
  attempt: z.coerce.number().int().min(1).max(2),
  status: z.enum(['scored', 'zero', 'dns']),
});

export type ReplayRow = z.output<typeof rowSchema> & {values: MarkValues};

function parseMarkValues(
  cells: Record<string, string>,
  lineNumber: number,
): MarkValues {
  const values: MarkValues = {};
  for (const field of FIELDS) {
    const text = cells[field.toLowerCase()]?.trim() ?? '';
    const value = parseDecimal(text);
    if (value !== null) {
      values[field] = value;
    } else if (text !== '') {
      throw new Error(
        `Line ${lineNumber}: ${field} is "${text}", expected a decimal`,
      );
    }
  }
  return values;
}

/** Reads a CSV file with one row per routine. */
export function readReplayFile(filePath: string): ReplayRow[] {
  const {data} = Papa.parse<Record<string, string>>(
    readFileSync(filePath, 'utf8'),
    {header: true, skipEmptyLines: 'greedy'},
  );
  return data.map((cells, index) => {
    const lineNumber = index + 2;
    const {data: row, error} = rowSchema.safeParse(cells);
    if (error) {
      throw new Error(
        `Line ${lineNumber}: ${error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`).join('; ')}`,
      );
    }
    return {...row, values: parseMarkValues(cells, lineNumber)};
  });
}
