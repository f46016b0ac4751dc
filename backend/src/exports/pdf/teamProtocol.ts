import {formatFullName, type Gymnast} from '@chalkmark/contract';
import {formatScore, joinDetails} from '@chalkmark/terms';
import {chunk} from 'es-toolkit';
import type {ExportContext} from '../exportJob';
import {formatRowNote} from '../labels';
import type {TeamResult} from '../results';
import {createRankingColumns} from '../tables/commonColumns';
import {createTeamScoreColumns} from '../tables/resultTables';
import {createColumn} from '../tables/table';
import type {PdfColumn} from './pdfTable';

/** The eight apparatus of a mixed team, and the penalty. */
const SCORE_COLUMNS_PER_TABLE = 9;

/** A team's own line, or the line of one `member` under it. */
type TeamLine = TeamResult & {member?: Gymnast};

export function listTeamLines(entries: TeamResult[]): TeamLine[] {
  return entries.flatMap(entry => [
    entry,
    ...entry.members.map(member => ({...entry, member})),
  ]);
}

function formatMemberTotal(
  {language}: ExportContext,
  {row, member}: TeamLine,
  apparatusId: string | undefined,
): string {
  const result = row.teamResults
    ?.find(teamResult => teamResult.apparatusId === apparatusId)
    ?.members.find(({gymnastId}) => gymnastId === member?.id);
  if (!result) {
    return '';
  }
  const text = formatScore(result.total, language);
  return result.isCounted ? text : `(${text})`;
}

function extendToMembers(
  column: PdfColumn<TeamResult>,
  formatMemberCell: (line: TeamLine, member: Gymnast) => string = () => '',
): PdfColumn<TeamLine> {
  return {
    ...column,
    renderLines: (line, text) => [
      line.member
        ? {text: formatMemberCell(line, line.member), fontSize: 8}
        : {text, bold: true, marginTop: 6},
    ],
  };
}

/** Returns the columns of each table in a team ranking's protocol. */
export function listTeamColumns(
  context: ExportContext,
  entries: TeamResult[],
): PdfColumn<TeamLine>[][] {
  const {rank, total} = createRankingColumns(context);
  const name = createColumn<TeamResult>(
    context.terms.columns.team,
    'text',
    ({team, row}) => joinDetails(team.name, formatRowNote(context, row)),
  );
  return chunk(
    createTeamScoreColumns(context, entries),
    SCORE_COLUMNS_PER_TABLE,
  ).map(scoreColumns => [
    extendToMembers({...rank, width: 26}),
    extendToMembers(
      name,
      (_line, member) => `${member.startNo} ${formatFullName(member)}`,
    ),
    ...scoreColumns.map(column =>
      extendToMembers({...column, width: column.apparatusId ? 60 : 36}, line =>
        formatMemberTotal(context, line, column.apparatusId),
      ),
    ),
    extendToMembers({...total, width: 46}),
  ]);
}
