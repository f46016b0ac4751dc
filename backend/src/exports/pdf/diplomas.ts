import {formatFullName} from '@chalkmark/contract';
import type {RankingRow} from '@chalkmark/scoring';
import {formatScore, joinDetails} from '@chalkmark/terms';
import {clamp} from 'es-toolkit';
import type {Content, ContentText} from 'pdfmake/interfaces';
import type {ExportContext} from '../exportJob';
import {formatVenueAndDates, getEventName} from '../labels';
import type {Results} from '../results';
import {createLogo, drawDiplomaBackground, WREATH_CENTER_Y} from './artwork';
import {createBlankLine} from './pageLayout';
import {COLORS, PAGE_WIDTH} from './theme';
import type {PdfDocument, PdfSection} from './writePdf';

const TEXT_WIDTH = 460;
const SIGNATURE_WIDTH = 150;
const SIGNATURE_GAP = 50;
const MEDAL_COLORS: Record<number, string> = {
  1: COLORS.gold,
  2: COLORS.silver,
  3: COLORS.bronze,
};
/** The mean width of a character, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.58;

interface Award {
  name: string;
  /** The club, or the team in a team ranking. */
  affiliation: string;
  event: string;
  row: RankingRow;
}

/** Each member of a team gets a diploma. Without `maxRank`, so do guests and gymnasts who did not finish. */
function listAwards(
  context: ExportContext,
  results: Results,
  maxRank: number | undefined,
): Award[] {
  const gymnastAwards = results.categories
    .flatMap(({entries}) => entries)
    .map(({gymnast, category, row}) => ({
      name: formatFullName(gymnast),
      affiliation: gymnast.clubName,
      event: joinDetails(category.name, getEventName(context)),
      row,
    }));
  const teamAwards = results.teamRankings
    .flatMap(({entries}) => entries)
    .flatMap(({team, teamRanking, members, row}) =>
      members.map(member => ({
        name: formatFullName(member),
        affiliation: team.name,
        event: joinDetails(teamRanking.name, context.texts.titles.teams),
        row,
      })),
    );
  const isAwarded = ({rank, status}: RankingRow): boolean =>
    maxRank
      ? rank !== null && rank <= maxRank
      : status !== 'didNotStart' && status !== 'incomplete';
  return [...gymnastAwards, ...teamAwards].filter(
    ({name, row}) => name && isAwarded(row),
  );
}

/** Centres `stack` at a fixed height, so that no text can push a diploma onto a second page. */
function positionBlock(y: number, width: number, stack: Content[]): Content {
  return {
    absolutePosition: {x: (PAGE_WIDTH - width) / 2, y},
    columns: [{width, stack, alignment: 'center'}],
  };
}

/** Shrinks `text` towards one line. It wraps once it has reached `minSize`. */
function fitText(text: string, minSize: number, maxSize: number): ContentText {
  return {
    text,
    fontSize: clamp(
      TEXT_WIDTH / (text.length * CHARACTER_WIDTH),
      minSize,
      maxSize,
    ),
  };
}

function renderRank(
  {texts: {diploma}}: ExportContext,
  rank: number | null,
): Content[] {
  if (rank === null) {
    return [
      positionBlock(WREATH_CENTER_Y + 22, 120, [
        {text: diploma.participation, fontSize: 12, bold: true},
      ]),
    ];
  }
  const ordinal = diploma.formatOrdinal(rank);
  const fontSize = Math.min(60, 190 / ordinal.length);
  return [
    positionBlock(WREATH_CENTER_Y + 8 - fontSize, 160, [
      {text: ordinal, font: 'NunitoBlack', fontSize},
    ]),
    positionBlock(WREATH_CENTER_Y + 16, 120, [
      {text: diploma.rank, fontSize: 18, bold: true},
    ]),
  ];
}

function renderDiploma(
  context: ExportContext,
  {name, affiliation, event, row}: Award,
  venueAndDates: string,
): PdfSection {
  const {program, language, texts} = context;
  const points =
    row.total === null
      ? ''
      : `${formatScore(row.total, language)} ${texts.diploma.points}`;
  const wreathColor = MEDAL_COLORS[row.rank ?? 0] ?? COLORS.accent;
  return {
    background: () => ({
      canvas: drawDiplomaBackground(wreathColor, row.rank === null),
    }),
    section: [
      {
        text: texts.diploma.title.toUpperCase(),
        font: 'NunitoBlack',
        fontSize: 56,
        characterSpacing: 6,
        alignment: 'center',
        marginTop: 122,
      },
      ...renderRank(context, row.rank),
      positionBlock(444, TEXT_WIDTH, [
        {...fitText(name, 15, 36), font: 'NunitoBlack'},
        {...fitText(affiliation, 10, 16), color: COLORS.secondaryText},
        {...fitText(event, 11, 18), bold: true, marginTop: 16},
        {text: points, fontSize: 16},
      ]),
      positionBlock(618, TEXT_WIDTH, [
        {...fitText(program.competition.name, 11, 20), font: 'NunitoBlack'},
        {...fitText(venueAndDates, 9, 12), color: COLORS.secondaryText},
      ]),
      positionBlock(734, 2 * SIGNATURE_WIDTH + SIGNATURE_GAP, [
        {
          columns: Object.values(texts.signatures).map(label =>
            createBlankLine(label, SIGNATURE_WIDTH),
          ),
          columnGap: SIGNATURE_GAP,
        },
      ]),
      positionBlock(780, 80, [createLogo()]),
    ],
  };
}

export function buildDiplomas(
  context: ExportContext,
  results: Results,
  maxRank: number | undefined,
): PdfDocument {
  const venueAndDates = formatVenueAndDates(context);
  return {
    pageMargins: 0,
    content: listAwards(context, results, maxRank).map(award =>
      renderDiploma(context, award, venueAndDates),
    ),
  };
}
