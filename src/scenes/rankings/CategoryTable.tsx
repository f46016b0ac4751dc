import type {RankingRow} from '@chalkmark/scoring';
import type {ReactElement} from 'react';
import {Table} from 'components/Table';
import {useTranslation} from 'i18n';
import type {RankingScope} from 'scenes/shared/rankings/rankingScopes';
import {useTheme, type StatusTone} from 'theme';
import {ScoreBreakdown} from './cells';
import {useRankingColumns} from './useRankingColumns';

interface CategoryTableProps {
  scope: RankingScope;
  apparatusId: string | null;
  rows: RankingRow[];
}

// These keep their identity between renders, so that only the changed rows render again.
function isUnscored(row: RankingRow): boolean {
  return row.total === null;
}

function getRowTone(row: RankingRow): StatusTone | undefined {
  return row.rank === 1 ? 'gold' : undefined;
}

function renderBreakdown(row: RankingRow): ReactElement | null {
  return isUnscored(row) ? null : <ScoreBreakdown row={row} />;
}

export function CategoryTable({
  scope,
  apparatusId,
  rows,
}: CategoryTableProps): ReactElement {
  const {t} = useTranslation();
  const {isPhone} = useTheme();
  const columns = useRankingColumns(scope.apparatusIds.length);
  const firstUnscoredIndex = rows.findIndex(isUnscored);
  const sectionTitle = t(
    rows[firstUnscoredIndex]?.status === 'incomplete'
      ? 'rankings.incomplete'
      : 'rankings.unranked',
  );
  return (
    <Table
      label={scope.name}
      data={rows}
      keyExtractor={row => row.id}
      columns={columns}
      getRowTone={getRowTone}
      isRowMuted={isUnscored}
      renderDetail={isPhone ? renderBreakdown : undefined}
      getSectionTitle={index =>
        index === firstUnscoredIndex ? sectionTitle : undefined
      }
    />
  );
}
