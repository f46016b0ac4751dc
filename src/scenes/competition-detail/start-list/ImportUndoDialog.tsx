import {joinDetails} from '@chalkmark/terms';
import {useQuery} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {Dialog} from 'components/Dialog';
import {RadioGroup} from 'components/RadioGroup';
import {Text} from 'components/Text';
import {createImportsQuery} from 'data/queries/importQueries';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useImportUndo} from 'scenes/shared/program/useImportUndo';
import {useClient} from 'services/ClientProvider';

export function ImportUndoDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const {t, formatDateTime} = useTranslation();
  const {repositories} = useClient();
  const {data: imports = []} = useQuery(
    createImportsQuery(repositories, useProgram().competition.id),
  );
  const {undoImport, isPending, errorMessage} = useImportUndo(onClose);
  const [importId, setImportId] = useState(
    imports.find(summary => summary.canUndo)?.id ?? '',
  );
  return (
    <Dialog
      title={t('startList.imports.title')}
      onClose={onClose}
      error={errorMessage}
      primaryAction={{
        label: t('startList.imports.undo'),
        variant: 'danger',
        isDisabled: !imports.some(
          ({id, canUndo}) => id === importId && canUndo,
        ),
        isLoading: isPending,
        onPress: () => undoImport(importId),
      }}>
      <Text tone="neutral">{t('startList.imports.message')}</Text>
      <RadioGroup
        label={t('startList.imports.label')}
        isLabelHidden
        value={importId}
        onChange={setImportId}
        options={imports.map(({id, gymnastCount, createdAt, canUndo}) => ({
          value: id,
          label: t('common.gymnastCount', {count: gymnastCount}),
          hint: joinDetails(
            formatDateTime(createdAt),
            !canUndo && t('startList.imports.hasMarks'),
          ),
          isDisabled: !canUndo,
        }))}
      />
    </Dialog>
  );
}
