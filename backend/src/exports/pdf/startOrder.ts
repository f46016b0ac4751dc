import {listScopeCategories, type Gymnast} from '@chalkmark/contract';
import {buildRotations, type Rotation} from '@chalkmark/scoring';
import {formatDay, joinDetails} from '@chalkmark/terms';
import {groupBy, sortBy} from 'es-toolkit';
import type {Content} from 'pdfmake/interfaces';
import type {ExportContext} from '../exportJob';
import {getApparatusName} from '../labels';
import {createGymnastColumns} from '../tables/commonColumns';
import {createColumn} from '../tables/table';
import {createDocument} from './pageLayout';
import {createPdfTable, createStartNoColumn} from './pdfTable';
import {CONTENT_WIDTHS, STYLES} from './theme';
import type {PdfDocument} from './writePdf';

/** A longer squad may continue on the next page. */
const MAX_UNBROKEN_SQUAD_SIZE = 16;

interface Starter {
  position: number;
  gymnast: Gymnast;
}

/** Keeps whole squads: a squad with one gymnast in scope is listed with all its members, so that its order is complete. */
function listScopeRotations({program, scope}: ExportContext): Rotation[] {
  const categoryIds = new Set(
    listScopeCategories(program, scope).map(({id}) => id),
  );
  const gymnasts = program.gymnasts.filter(({categoryId}) =>
    categoryIds.has(categoryId),
  );
  const squadIds = new Set(gymnasts.map(gymnast => gymnast.squadId));
  return buildRotations({
    ...program,
    gymnasts: program.gymnasts.filter(
      ({squadId, categoryId}) => squadId || categoryIds.has(categoryId),
    ),
  }).filter(
    ({squadId, apparatusId}) =>
      squadIds.has(squadId) &&
      (!scope.apparatusId || apparatusId === scope.apparatusId),
  );
}

function renderHeading(context: ExportContext, rotation: Rotation): Content {
  const {program, language, terms, texts} = context;
  const round = program.roundsById.get(rotation.roundId ?? '');
  const squadName =
    program.squadsById.get(rotation.squadId ?? '')?.name ??
    (program.rounds.length > 0 && texts.noSquad);
  return [
    {
      text: joinDetails(
        `${terms.columns.rotation} ${rotation.number}`,
        getApparatusName(context, rotation.apparatusId) || texts.rest,
        squadName,
      ),
      ...STYLES.subheading,
    },
    round
      ? {
          text: joinDetails(
            round.name,
            formatDay(round.date, language),
            round.startTime,
          ),
          ...STYLES.caption,
        }
      : [],
  ];
}

function renderRotation(context: ExportContext, rotation: Rotation): Content {
  const heading = renderHeading(context, rotation);
  const starters = rotation.gymnastIds
    .flatMap(id => context.program.gymnastsById.get(id) ?? [])
    .map((gymnast, index) => ({gymnast, position: index + 1}));
  if (starters.length === 0) {
    return {stack: [heading], margin: 3, unbreakable: true};
  }
  const {name, club} = createGymnastColumns(context);
  const table = createPdfTable<Starter>(context, {
    heading,
    width: CONTENT_WIDTHS.portrait,
    columns: [
      {
        ...createColumn<Starter>('', 'integer', ({position}) => `${position}.`),
        width: 26,
      },
      {...createStartNoColumn(context), isBold: true},
      name,
      club,
    ],
    items: starters,
  });
  return {
    stack: [table],
    unbreakable: starters.length <= MAX_UNBROKEN_SQUAD_SIZE,
  };
}

/** Starts each rotation on a new page. The rotations of a single apparatus follow each other within their round. */
export function buildStartOrder(context: ExportContext): PdfDocument {
  const {program, scope, terms} = context;
  const slots = [...program.apparatus.map(({id}) => id), null];
  const groups = groupBy(
    listScopeRotations(context),
    ({roundId, number}) => `${roundId}/${scope.apparatusId ?? number}`,
  );
  const sections = Object.values(groups).map(rotations =>
    sortBy(rotations, [
      'number',
      ({apparatusId}) => slots.indexOf(apparatusId),
    ]).map(rotation => renderRotation(context, rotation)),
  );
  return createDocument(
    context,
    terms.columns.startOrder,
    'portrait',
    sections,
  );
}
