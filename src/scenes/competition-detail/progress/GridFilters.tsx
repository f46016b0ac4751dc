import ListFilter from 'lucide-react-native/icons/list-filter';
import {useState, type ReactElement} from 'react';
import {IconButton} from 'components/IconButton';
import {Row} from 'components/Row';
import {SearchField} from 'components/SearchField';
import {Select} from 'components/Select';
import type {Option} from 'components/types';
import {useTranslation} from 'i18n';
import type {RoutineStatus} from 'scenes/shared/formatting/routineStatus';
import {toOptions} from 'scenes/shared/forms/toOptions';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useStyles, useTheme} from 'theme';
import type {GridFilter} from './gridItems';
import {createStyles} from './styles';

const STATUSES: RoutineStatus[] = [
  'notStarted',
  'partial',
  'complete',
  'disputed',
  'underReview',
  'didNotStart',
];

interface GridFiltersProps {
  filter: GridFilter;
  onChange: (changes: Partial<GridFilter>) => void;
}

function listOptions(
  allLabel: string,
  items: readonly {id: string; name: string}[],
): Option<string | null>[] {
  return [{value: null, label: allLabel}, ...toOptions(items)];
}

export function GridFilters({
  filter,
  onChange,
}: GridFiltersProps): ReactElement {
  const {t} = useTranslation();
  const {isPhone} = useTheme();
  const styles = useStyles(createStyles);
  const {rounds, categories} = useProgram();
  const hasSelection = Boolean(
    filter.roundId ?? filter.categoryId ?? filter.status,
  );
  const [isExpanded, setIsExpanded] = useState(hasSelection);
  return (
    <Row canWrap>
      <SearchField
        label={t('progress.search')}
        value={filter.searchText}
        onChange={searchText => onChange({searchText})}
        style={styles.search}
      />
      {isPhone && (
        <IconButton
          variant="secondary"
          icon={ListFilter}
          tone={hasSelection ? 'accent' : 'default'}
          label={t('progress.filters')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {(isExpanded || !isPhone) && (
        <>
          {rounds.length > 1 && (
            <Select
              label={t('terms.columns.round')}
              isLabelHidden
              options={listOptions(t('progress.allRounds'), rounds)}
              value={filter.roundId}
              onChange={roundId => onChange({roundId})}
              style={styles.select}
            />
          )}
          {categories.length > 1 && (
            <Select
              label={t('terms.columns.category')}
              isLabelHidden
              options={listOptions(t('progress.allCategories'), categories)}
              value={filter.categoryId}
              onChange={categoryId => onChange({categoryId})}
              style={styles.select}
            />
          )}
          <Select<RoutineStatus | null>
            label={t('terms.columns.status')}
            isLabelHidden
            options={[
              {value: null, label: t('progress.allStatuses')},
              ...STATUSES.map(value => ({
                value,
                label: t(`terms.statuses.${value}`),
              })),
            ]}
            value={filter.status}
            onChange={status => onChange({status})}
            style={styles.select}
          />
        </>
      )}
    </Row>
  );
}
