import type {ReactElement} from 'react';
import {Dialog} from 'components/Dialog';
import {FormTextField, useZodForm} from 'components/Form';
import {setServerUrl} from 'data/redux/preferencesSlice';
import {useTranslation} from 'i18n';
import {useClient} from 'services/ClientProvider';
import {serverFormSchema} from './serverAddress';
import {useServerUrl} from './useServerUrl';

export function ServerDialog({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const {store} = useClient();
  const form = useZodForm(serverFormSchema, {serverUrl: useServerUrl()});
  const saveServer = form.handleSubmit(({serverUrl}) => {
    store.dispatch(setServerUrl(serverUrl));
    onClose();
  });
  return (
    <Dialog
      title={t('signIn.server.title')}
      isDirty={form.formState.isDirty}
      primaryAction={{label: t('common.save'), onPress: saveServer}}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="serverUrl"
        label={t('signIn.server.address')}
        hint={t('signIn.server.hint')}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        onSubmitEditing={saveServer}
      />
    </Dialog>
  );
}
