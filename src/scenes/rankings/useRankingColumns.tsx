import type {IndexedProgram} from '@chalkmark/contract';
import type {RankingRow} from '@chalkmark/scoring';
import {compact} from 'es-toolkit';
import {useMemo, type ReactElement} from 'react';
import type {Column} from 'components/Table';
import {useTranslation, type Translator} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {
  formatOptionalScore,
  getRowLabels,
  NO_VALUE,
  SCORE_COMPONENTS,
} from 'scenes/shared/rankings/formatRow';
import {useTheme, type Theme} from 'theme';
import {NameCell, TotalCell} from './cells';
import {PHONE_RANK_WIDTH} from './styles';

/** With larger text, a phone would show the total only after scrolling sideways. */
const MAX_FONT_SCALE_FOR_TOTAL_COLUMN = 1.3;

function createColumns(
  translator: Translator,
  program: IndexedProgram,
  {fontScale, isPhone, isWide}: Theme,
  apparatusCount: number,
): Column<RankingRow>[] {
  const {t} = translator;
  const isTotalUnderName =
    isPhone && fontScale > MAX_FONT_SCALE_FOR_TOTAL_COLUMN;
  const renderTotal = (row: RankingRow): ReactElement => (
    <TotalCell row={row} apparatusCount={apparatusCount} />
  );
  return compact<Column<RankingRow> | false>([
    {
      key: 'rank',
      title: t('terms.columns.rank'),
      shortTitle: isPhone ? '#' : undefined,
      width: isPhone ? PHONE_RANK_WIDTH : 64,
      align: 'center',
      variant: isPhone ? 'subtitle' : 'title',
      renderCell: row => row.rank ?? NO_VALUE,
    },
    !isPhone && {
      key: 'startNo',
      title: t('terms.columns.startNumber'),
      shortTitle: t('terms.columns.startNumberShort'),
      width: 62,
      align: 'center',
      tone: 'neutral',
      renderCell: row => getRowLabels(t, program, row.id).startNo,
    },
    {
      key: 'name',
      title: t('terms.columns.name'),
      width: 110,
      flex: 3,
      renderCell: row => (
        <>
          <NameCell row={row} />
          {isTotalUnderName && renderTotal(row)}
        </>
      ),
    },
    isWide && {
      key: 'club',
      title: t('terms.columns.club'),
      width: 110,
      flex: 2,
      tone: 'neutral',
      renderCell: row => getRowLabels(t, program, row.id).clubName,
    },
    ...SCORE_COMPONENTS.map(
      ({key, label}): Column<RankingRow> | false =>
        !isPhone && {
          key,
          title: t(`terms.columns.${key}`),
          shortTitle: label,
          width: isWide ? 88 : 68,
          align: 'right',
          tone: 'neutral',
          renderCell: row => formatOptionalScore(translator, row[key]),
        },
    ),
    !isTotalUnderName && {
      key: 'total',
      title: t('terms.columns.total'),
      width: isWide ? 150 : isPhone ? 84 : 98,
      align: 'right',
      renderCell: renderTotal,
    },
  ]);
}

/** `apparatusCount` is the number of apparatus in a complete all-around. */
export function useRankingColumns(
  apparatusCount: number,
): Column<RankingRow>[] {
  const translator = useTranslation();
  const program = useProgram();
  const theme = useTheme();
  return useMemo(
    () => createColumns(translator, program, theme, apparatusCount),
    [translator, program, theme, apparatusCount],
  );
}
