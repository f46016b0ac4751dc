import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {CodeDisplay} from 'components/CodeDisplay';
import {useTranslation} from 'i18n';
import {useDevice} from 'platform/DeviceContext';

/** An administrator's new password, which the server cannot show again. */
export function GeneratedPassword({
  password,
}: {
  password: string;
}): ReactElement {
  const {t} = useTranslation();
  const device = useDevice();
  return (
    <>
      <CodeDisplay
        label={t('signIn.newPassword.label')}
        code={password}
        onCopy={device.copyText}
      />
      <Banner tone="warning" message={t('signIn.newPassword.warning')} />
    </>
  );
}
