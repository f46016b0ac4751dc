import type {JudgeReportRow} from '@chalkmark/contract';
import type {Thousandths} from '@chalkmark/scoring';
import {formatActor} from '@chalkmark/terms';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {Column} from 'components/Table';
import {createJudgeReportQuery} from 'data/queries/auditQueries';
import {useTranslation, type Translator} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useClient} from 'services/ClientProvider';

type FigureKey = Exclude<
  keyof JudgeReportRow,
  'passId' | 'judge' | 'apparatusId' | 'field'
>;

interface JudgeReportViewModel {
  query: UseQueryResult<JudgeReportRow[]>;
  columns: Column<JudgeReportRow>[];
  getSectionTitle(index: number): string | undefined;
}

function createColumns({
  t,
  language,
  formatScore,
}: Translator): Column<JudgeReportRow>[] {
  const formatSignedScore = (value: Thousandths): string =>
    `${value > 0 ? '+' : ''}${formatScore(value)}`;
  const createFigureColumn = (
    key: FigureKey,
    width: number,
    formatFigure: (value: number) => string = String,
  ): Column<JudgeReportRow> => ({
    key,
    title: t(`judgeReport.columns.${key}`),
    width,
    align: 'right',
    renderCell: ({[key]: value}) =>
      value === null ? '–' : formatFigure(value),
  });
  return [
    {
      key: 'judge',
      title: t('audit.judge'),
      width: 140,
      flex: 1,
      variant: 'strong',
      renderCell: row => formatActor(row.judge, language),
    },
    {
      key: 'field',
      title: t('terms.columns.field'),
      width: 52,
      renderCell: row => row.field,
    },
    createFigureColumn('meanSignedDistance', 124, formatSignedScore),
    createFigureColumn('meanAbsoluteDistance', 128, formatScore),
    createFigureColumn('routineCount', 88),
    createFigureColumn('droppedHighCount', 132),
    createFigureColumn('droppedLowCount', 140),
    createFigureColumn('correctionCount', 112),
  ];
}

export function useJudgeReportViewModel(): JudgeReportViewModel {
  const translator = useTranslation();
  const {repositories} = useClient();
  const {competition, apparatusById} = useProgram();
  const query = useQuery(createJudgeReportQuery(repositories, competition.id));

  function getSectionTitle(index: number): string | undefined {
    const apparatusId = query.data?.[index]?.apparatusId ?? '';
    return apparatusId === query.data?.[index - 1]?.apparatusId
      ? undefined
      : apparatusById.get(apparatusId)?.name;
  }

  return {
    query,
    columns: useMemo(() => createColumns(translator), [translator]),
    getSectionTitle,
  };
}
