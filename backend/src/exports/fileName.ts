import type {ExportFormat} from '@chalkmark/contract';
import {compact, trim} from 'es-toolkit';
import type {ExportContext} from './exportJob';
import {formatFinality, getApparatusName} from './labels';

/** Keeps a name with three user-defined parts under the 255 bytes that file systems allow. */
const MAX_PART_BYTES = 64;

export interface FileLabel {
  title: string;
  /** Absent for a file that holds no results. */
  isFinal?: boolean;
}

/** Reduces `text` to letters, digits and hyphens. */
export function toFileNamePart(text: string): string {
  const slug = text.normalize('NFC').replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
  const {read} = new TextEncoder().encodeInto(
    slug,
    new Uint8Array(MAX_PART_BYTES),
  );
  return trim(slug.slice(0, read), '-');
}

/** Returns a name such as `Spring-Cup_results_Under-12_Beam_final.csv`. */
export function buildFileName(
  context: ExportContext,
  {title, isFinal}: FileLabel,
  format: ExportFormat,
): string {
  const {program, scope} = context;
  const {rankingId = '', apparatusId} = scope;
  const ranking =
    program.categoriesById.get(rankingId) ??
    program.teamRankingsById.get(rankingId);
  const parts = [
    program.competition.name,
    title.toLowerCase(),
    ranking?.name ?? '',
    getApparatusName(context, apparatusId),
    isFinal === undefined ? '' : formatFinality(context, isFinal).toLowerCase(),
  ];
  return `${compact(parts.map(toFileNamePart)).join('_')}.${format}`;
}
