import type {
  ExportFormat,
  ExportScope,
  IndexedProgram,
  SpreadsheetFormat,
} from '@chalkmark/contract';
import {TERMS, type Language, type Terms} from '@chalkmark/terms';
import type {PrintedPass} from './loadIssuedPasses';
import {cs} from './texts/cs';
import {de} from './texts/de';
import {en, type DocumentTexts} from './texts/en';

const TEXTS: Record<Language, DocumentTexts> = {en, cs, de};

/** The percentages between which each phase runs, after its usual share of the time. */
const PHASE_RANGES = {
  loading: [0, 15],
  layout: [15, 55],
  writing: [55, 99],
} as const;

export type ExportContent =
  | {kind: 'results'; format?: ExportFormat}
  | {kind: 'marks' | 'auditLog'; format?: SpreadsheetFormat}
  | {kind: 'signOffSheets' | 'startOrder' | 'scoreSlips'}
  | {kind: 'diplomas'; maxRank?: number}
  | {kind: 'passSlips'; passes: PrintedPass[]; serverUrl: string};

export type ExportRequest = ExportContent &
  ExportScope & {competitionId: string; language?: Language; exportId?: string};

/** What a worker receives from the main thread. */
export interface ExportJob {
  request: ExportRequest;
  createdAt: Date;
  databaseUrl: string;
  fontsDirectory: string;
}

export interface ExportContext {
  program: IndexedProgram;
  scope: ExportScope;
  language: Language;
  createdAt: Date;
  fontsDirectory: string;
  terms: Terms;
  texts: DocumentTexts;
  /** `fraction` is the finished part of `phase`, from 0 to 1. */
  reportProgress(phase: keyof typeof PHASE_RANGES, fraction: number): void;
}

export function createExportContext(
  {request, createdAt, fontsDirectory}: ExportJob,
  program: IndexedProgram,
  onProgress: (percentage: number) => void,
): ExportContext {
  const {rankingId, apparatusId, language = 'en'} = request;
  return {
    program,
    scope: {rankingId, apparatusId},
    language,
    createdAt,
    fontsDirectory,
    terms: TERMS[language],
    texts: TEXTS[language],
    reportProgress: (phase, fraction) => {
      const [start, end] = PHASE_RANGES[phase];
      onProgress(start + (end - start) * fraction);
    },
  };
}
