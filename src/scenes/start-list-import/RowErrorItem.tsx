import {
  getColumnLetter,
  type RowError,
  type TableColumn,
} from '@chalkmark/start-list';
import {joinDetails} from '@chalkmark/terms';
import type {ReactElement} from 'react';
import {ListRow} from 'components/ListRow';
import {useTranslation} from 'i18n';
import {getFieldLabel} from './labels';

export function RowErrorItem({
  error,
  columns,
}: {
  error: RowError;
  columns: readonly TableColumn[];
}): ReactElement {
  const {t} = useTranslation();
  const {
    rowNumber,
    columnIndex,
    field,
    value,
    cause,
    firstRowNumber = '',
  } = error;
  const location = joinDetails(
    t('startListImport.rowNumber', {rowNumber}),
    columnIndex !== null &&
      t('startListImport.columnLetter', {letter: getColumnLetter(columnIndex)}),
    columns.find(column => column.index === columnIndex)?.title,
  );
  return (
    <ListRow
      tone="danger"
      title={location}
      subtitle={t(`startListImport.causes.${cause}`, {
        value,
        firstRowNumber,
        field: field ? getFieldLabel(t, field) : '',
      })}
    />
  );
}
