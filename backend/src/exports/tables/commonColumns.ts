import {formatFullName, type Gymnast} from '@chalkmark/contract';
import type {RankingRow} from '@chalkmark/scoring';
import type {ExportContext} from '../exportJob';
import {formatMissingTotal} from '../labels';
import {createColumn, type Column} from './table';

export function createGymnastColumns({
  program,
  terms: {columns},
}: ExportContext): Record<
  'startNo' | 'name' | 'club' | 'category',
  Column<{gymnast: Gymnast}>
> {
  return {
    startNo: createColumn(
      columns.startNumber,
      'integer',
      ({gymnast}) => gymnast.startNo,
    ),
    name: createColumn(columns.name, 'text', ({gymnast}) =>
      formatFullName(gymnast),
    ),
    club: createColumn(columns.club, 'text', ({gymnast}) => gymnast.clubName),
    category: createColumn(
      columns.category,
      'text',
      ({gymnast}) => program.categoriesById.get(gymnast.categoryId)?.name,
    ),
  };
}

export function createRankingColumns(
  context: ExportContext,
): Record<
  'rank' | 'dScore' | 'eScore' | 'nsPenalty' | 'total',
  Column<{row: RankingRow}>
> {
  const {columns} = context.terms;
  return {
    rank: createColumn(columns.rank, 'integer', ({row}) => row.rank),
    dScore: createColumn(columns.dScore, 'score', ({row}) => row.dScore),
    eScore: createColumn(columns.eScore, 'score', ({row}) => row.eScore),
    nsPenalty: createColumn(
      columns.nsPenalty,
      'score',
      ({row}) => row.nsPenalty,
    ),
    total: createColumn(
      columns.total,
      'score',
      ({row}) => row.total ?? formatMissingTotal(context, row),
    ),
  };
}
