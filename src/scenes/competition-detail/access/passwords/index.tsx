import type {IssuedPass} from '@chalkmark/contract';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {List} from 'components/List';
import {Row} from 'components/Row';
import {useTranslation} from 'i18n';
import {PassSlipsButton} from 'scenes/shared/exports/ExportButtons';
import {useStyles} from 'theme';
import {PasswordCard} from './PasswordCard';
import {createStyles} from './styles';
import {usePasswordsViewModel} from './usePasswordsViewModel';

/** Replaces the pass list until the administrator dismisses it. Leaving the tab keeps the passwords. */
export function IssuedPasswords({
  passes,
}: {
  passes: IssuedPass[];
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const viewModel = usePasswordsViewModel();
  const count = passes.length;
  return (
    <>
      <Row justify="space-between" align="flex-start">
        <View style={styles.printButton}>
          <PassSlipsButton
            isCompact
            variant="primary"
            competitionId={viewModel.competitionId}
            passes={passes}
          />
        </View>
        <Button
          isCompact
          label={t('common.done')}
          onPress={viewModel.requestDismissal}
        />
      </Row>
      <List
        data={passes}
        keyExtractor={pass => pass.id}
        ListHeaderComponent={
          <Banner
            tone="warning"
            title={t('passes.passwords.title', {count})}
            message={t('passes.passwords.message')}
          />
        }
        ListHeaderComponentStyle={styles.header}
        renderItem={({item}) => (
          <PasswordCard pass={item} serverUrl={viewModel.serverUrl} />
        )}
      />
      {viewModel.isConfirmingDismissal && (
        <ConfirmDialog
          title={t('passes.passwords.hideTitle', {count})}
          message={t('passes.passwords.hideMessage')}
          confirmLabel={t('passes.passwords.hide')}
          cancelLabel={t('passes.passwords.keep')}
          onConfirm={viewModel.confirmDismissal}
          onClose={viewModel.cancelDismissal}
        />
      )}
    </>
  );
}
