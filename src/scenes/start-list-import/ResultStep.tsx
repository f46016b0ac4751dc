import type {ReactElement, ReactNode} from 'react';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {ErrorBanner} from 'components/ErrorBanner';
import {Row} from 'components/Row';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {useTranslation} from 'i18n';
import {useImportUndo} from 'scenes/shared/program/useImportUndo';
import {useStyles} from 'theme';
import {PagedItems} from './PagedItems';
import {RowErrorItem} from './RowErrorItem';
import {createStyles} from './styles';
import type {FinishedImport} from './types';

interface ResultStepProps {
  header: ReactNode;
  result: FinishedImport;
  onUndone: () => void;
  onDone: () => void;
}

export function ResultStep({
  header,
  result,
  onUndone,
  onDone,
}: ResultStepProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {undoImport, isPending, errorMessage} = useImportUndo(onUndone);
  const footer = (
    <>
      <ErrorBanner message={errorMessage} />
      <Row canWrap justify="flex-end">
        <Button
          label={t('startList.imports.undo')}
          isLoading={isPending}
          onPress={() => undoImport(result.importId)}
          style={styles.footerButton}
        />
        <Button
          variant="primary"
          label={t('common.done')}
          onPress={onDone}
          style={styles.footerButton}
        />
      </Row>
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Banner
        tone="success"
        message={t('startListImport.result.imported', {
          count: result.gymnastCount,
        })}
      />
      <Section
        title={t('startListImport.result.leftOut', {
          count: result.invalidRowCount,
        })}
        description={t('startListImport.result.hint')}>
        <PagedItems
          items={result.errors}
          renderItem={(error, index) => (
            <RowErrorItem key={index} error={error} columns={result.columns} />
          )}
        />
      </Section>
    </Screen>
  );
}
