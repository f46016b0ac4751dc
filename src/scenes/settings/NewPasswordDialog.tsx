import {useMutation} from '@tanstack/react-query';
import {noop} from 'es-toolkit';
import type {ReactElement} from 'react';
import {Dialog} from 'components/Dialog';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {GeneratedPassword} from 'scenes/shared/account/GeneratedPassword';
import {useErrorMessage} from 'scenes/shared/formatting/useErrorMessage';
import {useClient} from 'services/ClientProvider';

export function NewPasswordDialog({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const {repositories} = useClient();
  const {mutate, data, error, isPending} = useMutation({
    mutationFn: () => repositories.accounts.regeneratePassword(),
  });
  const errorMessage = useErrorMessage(error);

  if (data) {
    return (
      <Dialog
        title={t('signIn.newPassword.title')}
        primaryAction={{label: t('settings.password.saved'), onPress: onClose}}
        secondaryAction={null}
        onClose={onClose}>
        <GeneratedPassword password={data.password} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={t('settings.password.title')}
      error={errorMessage}
      primaryAction={{
        label: t('settings.password.confirm'),
        isLoading: isPending,
        onPress: () => mutate(),
      }}
      // Closing during the request would replace the password without showing the new one.
      onClose={isPending ? noop : onClose}>
      <Text tone="neutral">{t('settings.password.message')}</Text>
    </Dialog>
  );
}
