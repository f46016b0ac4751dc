import type {Category} from '@chalkmark/contract';
import type {RankingRow} from '@chalkmark/scoring';
import type {ReactElement} from 'react';
import {Table} from 'components/Table';
import {useTranslation} from 'i18n';
import {useTheme, type StatusTone} from 'theme';
import {ScoreBreakdown} from './cells';
import {RulesInForce} from './RulesInForce';
import {useRankingColumns} from './useRankingColumns';

interface CategoryTableProps {
  category: Category;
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
  category,
  rows,
}: CategoryTableProps): ReactElement {
  const {t} = useTranslation();
  const {isPhone} = useTheme();
  const columns = useRankingColumns(category.panels.length);
  const firstUnscoredIndex = rows.findIndex(isUnscored);
  const sectionTitle = t(
    rows[firstUnscoredIndex]?.status === 'incomplete'
      ? 'rankings.incomplete'
      : 'rankings.unranked',
  );
  return (
    <Table
      label={category.name}
      data={rows}
      keyExtractor={row => row.id}
      columns={columns}
      getRowTone={getRowTone}
      isRowMuted={isUnscored}
      renderDetail={isPhone ? renderBreakdown : undefined}
      getSectionTitle={index =>
        index === firstUnscoredIndex ? sectionTitle : undefined
      }
      footer={<RulesInForce category={category} />}
    />
  );
}
