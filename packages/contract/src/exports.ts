import {LANGUAGES} from '@chalkmark/terms';
import * as z from 'zod';
import {MAX_PASS_BATCH_SIZE} from './passes';
import {
  competitionParamsSchema,
  createTextSchema,
  idSchema,
  integerParamSchema,
  MAX_GYMNAST_COUNT,
} from './primitives';
import {fileResponseSchema, type RouteTable} from './route';
import {parseServerUrl} from './signInLinks';

export const SPREADSHEET_FORMATS = ['csv', 'xlsx'] as const;
export const EXPORT_FORMATS = [...SPREADSHEET_FORMATS, 'pdf'] as const;

export type SpreadsheetFormat = (typeof SPREADSHEET_FORMATS)[number];
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** The language defaults to English. */
const languageSchema = z.object({language: z.enum(LANGUAGES).optional()});

/** An empty scope is the whole competition. */
const exportScopeSchema = z.object({
  /** A category id or a team ranking id. */
  rankingId: idSchema.optional(),
  apparatusId: idSchema.optional(),
});

const scopedQuerySchema = exportScopeSchema.extend(languageSchema.shape);

/** The format defaults to CSV. */
const spreadsheetFormatShape = {format: z.enum(SPREADSHEET_FORMATS).optional()};

export type ExportScope = z.output<typeof exportScopeSchema>;

export const exportErrors = {
  NOTHING_TO_EXPORT: 409,
  PASSWORD_OUTDATED: 409,
} as const;

const EXPORTS_PATH = '/competitions/:competitionId/exports';

const fileRoute = {
  method: 'GET',
  roles: ['admin'],
  params: competitionParamsSchema,
  response: fileResponseSchema,
  timeoutMs: 120_000,
} as const;

export const exportRoutes = {
  exportResults: {
    ...fileRoute,
    path: `${EXPORTS_PATH}/results`,
    summary: 'Export the results as CSV, XLSX or a PDF protocol',
    query: scopedQuerySchema.extend({
      format: z.enum(EXPORT_FORMATS).optional(),
    }),
  },
  exportMarks: {
    ...fileRoute,
    path: `${EXPORTS_PATH}/marks`,
    summary: 'Export every mark with its judge and time, as CSV or XLSX',
    query: scopedQuerySchema.extend(spreadsheetFormatShape),
  },
  exportAuditLog: {
    ...fileRoute,
    path: `${EXPORTS_PATH}/audit-log`,
    summary: 'Export the audit log as CSV or XLSX',
    query: languageSchema.extend(spreadsheetFormatShape),
  },
  exportSignOffSheets: {
    ...fileRoute,
    path: `${EXPORTS_PATH}/sign-off-sheets`,
    summary: "Export each panel's marks as a PDF for the judges to sign",
    query: scopedQuerySchema,
  },
  exportStartOrder: {
    ...fileRoute,
    path: `${EXPORTS_PATH}/start-order`,
    summary: 'Export the start order of each rotation as a PDF',
    query: scopedQuerySchema,
  },
  exportScoreSlips: {
    ...fileRoute,
    path: `${EXPORTS_PATH}/score-slips`,
    summary: 'Export blank score slips as a PDF',
    query: scopedQuerySchema,
  },
  exportDiplomas: {
    ...fileRoute,
    path: `${EXPORTS_PATH}/diplomas`,
    summary: 'Export diplomas as a PDF, up to `maxRank` or for everyone',
    query: scopedQuerySchema.extend({
      maxRank: integerParamSchema
        .pipe(z.int().min(1).max(MAX_GYMNAST_COUNT))
        .optional(),
    }),
  },
  exportPassSlips: {
    ...fileRoute,
    method: 'POST',
    path: `${EXPORTS_PATH}/pass-slips`,
    summary: 'Export passes with their passwords and QR codes as a PDF',
    body: languageSchema.extend({
      /** The origin that the QR codes link to. */
      serverUrl: z
        .string()
        .max(200)
        .refine(
          url => parseServerUrl(url) === url,
          'must be an origin, such as https://scores.example.org',
        ),
      passes: z
        .array(z.object({id: idSchema, password: createTextSchema(1, 40)}))
        .min(1)
        .max(MAX_PASS_BATCH_SIZE),
    }),
  },
} as const satisfies RouteTable;
