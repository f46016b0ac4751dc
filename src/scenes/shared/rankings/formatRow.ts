import type {IndexedProgram} from '@chalkmark/contract';
import type {RankingRow, Score} from '@chalkmark/scoring';
import type {Translate, Translator} from 'i18n';
import {formatGymnastName} from 'scenes/shared/formatting/formatGymnast';

export const NO_VALUE = '–';

/** The parts of a total, in display order. Their labels are the same in every language. */
export const SCORE_COMPONENTS = [
  {key: 'dScore', label: 'D'},
  {key: 'eScore', label: 'E'},
  {key: 'nsPenalty', label: 'NS'},
] as const satisfies {key: keyof Score; label: string}[];

/** `startNo` and `clubName` are empty for a team and for an anonymous gymnast. */
export interface RowLabels {
  name: string;
  startNo: string;
  clubName: string;
}

export function getAnonymousLabels(t: Translate): RowLabels {
  return {name: t('terms.columns.gymnast'), startNo: '', clubName: ''};
}

/** A ranking can arrive before the program that adds its gymnast, so `rowId` may be unknown. */
export function getRowLabels(
  t: Translate,
  program: IndexedProgram,
  rowId: string,
): RowLabels {
  const team = program.teamsById.get(rowId);
  if (team) {
    return {
      name: team.name || t('terms.columns.team'),
      startNo: '',
      clubName: '',
    };
  }
  const gymnast = program.gymnastsById.get(rowId);
  return gymnast
    ? {
        name: formatGymnastName(t, gymnast),
        startNo: String(gymnast.startNo || ''),
        clubName: gymnast.clubName,
      }
    : getAnonymousLabels(t);
}

export function formatOptionalScore(
  {formatScore}: Translator,
  value: number | null | undefined,
): string {
  return value === null || value === undefined ? NO_VALUE : formatScore(value);
}

/** Returns the total, or DNF or DNS in its place. */
export function formatRowTotal(
  translator: Translator,
  row: RankingRow,
): string {
  return row.status === 'didNotFinish' || row.status === 'didNotStart'
    ? translator.t(`terms.statuses.${row.status}Short`)
    : formatOptionalScore(translator, row.total);
}

/** Returns "2/4" for an all-around total that lacks some of `apparatusCount`, and otherwise an empty string. */
export function formatApparatusCount(
  row: RankingRow,
  apparatusCount: number,
): string {
  return row.total !== null &&
    row.apparatusCount !== undefined &&
    row.apparatusCount < apparatusCount
    ? `${row.apparatusCount}/${apparatusCount}`
    : '';
}

/** Returns the status that a row shows beside its name, or null if it needs none. */
export function findRowStatus(
  row: RankingRow,
): 'underReview' | 'guest' | 'didNotFinish' | 'didNotStart' | null {
  if (row.isUnderReview) {
    return 'underReview';
  }
  return row.status === 'ranked' || row.status === 'incomplete'
    ? null
    : row.status;
}
