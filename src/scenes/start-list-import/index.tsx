import type {ReactElement} from 'react';
import {useTranslation} from 'i18n';
import {LiveHeader} from 'scenes/shared/navigation/LiveHeader';
import {ResultStep} from './ResultStep';
import {ReviewStep} from './review';
import {SourceStep} from './SourceStep';
import {useStartListImportViewModel} from './useStartListImportViewModel';

export function StartListImportScene(): ReactElement {
  const {t} = useTranslation();
  const viewModel = useStartListImportViewModel();
  const {list, finishedImport, resetImport} = viewModel;
  const header = (
    <LiveHeader
      title={t('startListImport.title')}
      subtitle={viewModel.competitionName}
    />
  );
  if (finishedImport) {
    return (
      <ResultStep
        header={header}
        result={finishedImport}
        onUndone={resetImport}
        onDone={viewModel.showStartList}
      />
    );
  }
  return list ? (
    <ReviewStep
      header={header}
      list={list}
      onImported={viewModel.finishImport}
      onReplaceList={resetImport}
    />
  ) : (
    <SourceStep header={header} viewModel={viewModel} />
  );
}
