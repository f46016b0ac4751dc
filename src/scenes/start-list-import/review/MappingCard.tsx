import {
  COLUMN_FIELDS,
  GROUP_FIELDS,
  HEADER_SEARCH_ROW_COUNT,
  mapColumn,
  type ColumnField,
  type ColumnMapping,
  type GroupField,
} from '@chalkmark/start-list';
import {joinDetails} from '@chalkmark/terms';
import {partition} from 'es-toolkit';
import type {ReactElement} from 'react';
import {Card} from 'components/Card';
import {Disclosure} from 'components/Disclosure';
import {Row} from 'components/Row';
import {Section} from 'components/Section';
import {Select} from 'components/Select';
import {Stack} from 'components/Stack';
import {Switch} from 'components/Switch';
import {TextField} from 'components/TextField';
import {useTranslation} from 'i18n';
import {useStyles} from 'theme';
import {getFieldLabel} from '../labels';
import {createStyles} from './styles';
import type {ReviewViewModel} from './useReviewViewModel';

interface MappingProps {
  viewModel: ReviewViewModel;
}

const BASIC_FIELDS: readonly ColumnField[] = [
  'startNo',
  'fullName',
  'firstName',
  'lastName',
  'club',
  'category',
  'birthYear',
];

function isProminent(
  field: ColumnField,
  guessedColumns: ColumnMapping,
): boolean {
  return BASIC_FIELDS.includes(field) || guessedColumns[field] !== undefined;
}

function ColumnSelects({
  fields,
  viewModel,
}: MappingProps & {fields: readonly ColumnField[]}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {columns} = viewModel.options;
  const columnOptions = viewModel.columns.map(
    ({index, letter, title, sampleValue}) => ({
      value: index,
      label: title
        ? `${letter} · ${title}`
        : t('startListImport.columnLetter', {letter}),
      hint: sampleValue,
    }),
  );
  return (
    <Row canWrap align="flex-end" gap="md">
      {fields.map(field => (
        <Select<number | null>
          key={field}
          label={getFieldLabel(t, field)}
          placeholder={t('startListImport.mapping.noColumn')}
          options={[
            ...columnOptions,
            {value: null, label: t('startListImport.mapping.noColumn')},
          ]}
          value={columns[field]}
          onChange={index =>
            viewModel.changeOptions({
              columns: mapColumn(columns, field, index ?? undefined),
            })
          }
          style={styles.gridField}
        />
      ))}
    </Row>
  );
}

function OptionSwitches({
  viewModel: {options, changeOptions},
}: MappingProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Stack gap="none">
      {options.columns.fullName !== undefined && (
        <>
          <Switch
            label={t('startListImport.mapping.lastNameFirst')}
            value={options.nameOrder === 'lastFirst'}
            onChange={isLastFirst =>
              changeOptions({
                nameOrder: isLastFirst ? 'lastFirst' : 'firstLast',
              })
            }
          />
          <Switch
            label={t('startListImport.mapping.twoSurnames')}
            value={options.hasTwoSurnames}
            onChange={hasTwoSurnames => changeOptions({hasTwoSurnames})}
          />
        </>
      )}
      <Switch
        label={t('startListImport.mapping.assignNumbers')}
        value={options.canAssignStartNumbers}
        onChange={canAssignStartNumbers =>
          changeOptions({canAssignStartNumbers})
        }
      />
    </Stack>
  );
}

function RowSelects({
  viewModel: {sheet, options, preview, changeOptions},
}: MappingProps): ReactElement {
  const {t} = useTranslation();
  const rowOptions = sheet.table
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((cells, index) => ({
      value: index + 1,
      label: t('startListImport.rowNumber', {rowNumber: index + 1}),
      hint: joinDetails(...cells),
    }))
    .filter(option => option.hint);
  return (
    <>
      <Select<number | null>
        label={t('startListImport.mapping.headerRow')}
        options={[
          {value: null, label: t('startListImport.mapping.noHeaderRow')},
          ...rowOptions,
        ]}
        value={options.headerRowNumber}
        onChange={headerRowNumber => changeOptions({headerRowNumber})}
      />
      {preview.skippedCounts.title !== undefined && (
        <Select<GroupField | null>
          label={t('startListImport.mapping.titleRows')}
          options={[
            {value: null, label: t('startListImport.mapping.ignoreTitleRows')},
            ...GROUP_FIELDS.map(field => ({
              value: field,
              label: getFieldLabel(t, field),
            })),
          ]}
          value={options.titleRowField}
          onChange={titleRowField => changeOptions({titleRowField})}
        />
      )}
    </>
  );
}

export function MappingCard({viewModel}: MappingProps): ReactElement {
  const {t} = useTranslation();
  const [prominentFields, otherFields] = partition(COLUMN_FIELDS, field =>
    isProminent(field, viewModel.guessedColumns),
  );
  return (
    <Card padding="lg">
      <Section
        title={t('startListImport.mapping.title')}
        description={t('startListImport.mapping.hint')}
      />
      <ColumnSelects fields={prominentFields} viewModel={viewModel} />
      <OptionSwitches viewModel={viewModel} />
      <TextField
        label={t('startListImport.mapping.defaultCategory')}
        value={viewModel.options.defaultCategory}
        onChange={defaultCategory => viewModel.changeOptions({defaultCategory})}
      />
      <Disclosure
        title={t('startListImport.mapping.more')}
        summary={t('startListImport.mapping.moreSummary')}>
        <ColumnSelects fields={otherFields} viewModel={viewModel} />
        <RowSelects viewModel={viewModel} />
      </Disclosure>
    </Card>
  );
}
