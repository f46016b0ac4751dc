import type {ExportScope, IndexedProgram} from '@chalkmark/contract';
import {TERMS, type Language, type Terms} from '@chalkmark/terms';
import {cs} from './texts/cs';
import {de} from './texts/de';
import {en, type DocumentTexts} from './texts/en';

const TEXTS: Record<Language, DocumentTexts> = {en, cs, de};

/** What every export task receives from the main thread. */
export interface ExportJob {
  program: IndexedProgram;
  scope: ExportScope;
  language: Language;
  createdAt: Date;
  fontsDirectory: string;
}

export interface ExportContext extends ExportJob {
  terms: Terms;
  texts: DocumentTexts;
}

export function createExportContext(job: ExportJob): ExportContext {
  return {...job, terms: TERMS[job.language], texts: TEXTS[job.language]};
}
