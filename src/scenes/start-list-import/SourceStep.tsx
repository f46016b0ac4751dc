import FileUp from 'lucide-react-native/icons/file-up';
import type {ReactElement, ReactNode} from 'react';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ErrorBanner} from 'components/ErrorBanner';
import {LoadingState} from 'components/LoadingState';
import {ProgressBar} from 'components/ProgressBar';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {TextField} from 'components/TextField';
import {useTranslation} from 'i18n';
import {useStyles} from 'theme';
import {createStyles} from './styles';
import type {StartListImportViewModel} from './useStartListImportViewModel';

function UploadProgress({progress}: {progress: number}): ReactElement {
  const {t} = useTranslation();
  return progress < 1 ? (
    <ProgressBar
      label={t('startListImport.source.uploading')}
      value={progress}
      max={1}
      valueText={t('startListImport.source.percent', {
        value: Math.floor(progress * 100),
      })}
    />
  ) : (
    <LoadingState message={t('startListImport.source.reading')} />
  );
}

export function SourceStep({
  header,
  viewModel,
}: {
  header: ReactNode;
  viewModel: StartListImportViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  if (viewModel.uploadProgress !== null) {
    return (
      <Screen header={header} isCentered>
        <UploadProgress progress={viewModel.uploadProgress} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <ErrorBanner message={viewModel.errorMessage} />
      <Card variant="accent">
        <Section
          title={t('startListImport.source.fileTitle')}
          description={t('startListImport.source.fileHint')}
        />
        <Button
          variant="primary"
          icon={FileUp}
          label={t('startListImport.source.chooseFile')}
          onPress={viewModel.readFile}
          style={styles.cardButton}
        />
      </Card>
      <Card>
        <Section
          title={t('startListImport.source.pasteTitle')}
          description={t('startListImport.source.pasteHint')}
        />
        <TextField
          label={t('startListImport.source.pastedName')}
          isLabelHidden
          placeholder={t('startListImport.source.pastePlaceholder')}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          value={viewModel.pastedText}
          onChange={viewModel.setPastedText}
          inputStyle={styles.pasteInput}
        />
        <Button
          label={t('startListImport.source.readPasted')}
          isDisabled={viewModel.pastedText.trim() === ''}
          onPress={viewModel.readPastedText}
          style={styles.cardButton}
        />
      </Card>
    </Screen>
  );
}
