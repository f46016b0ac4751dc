import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {ConnectionDot} from 'components/ConnectionDot';
import {Header, type HeaderProps} from 'components/Header';
import {useAppSelector} from 'data/redux/store';
import {useTranslation} from 'i18n';
import {useGoBack} from './useGoBack';

interface LiveHeaderProps extends HeaderProps {
  /** Set it to false where a banner would move controls under the user's finger. */
  hasStaleBanner?: boolean;
}

/** The header of a scene with live data: the back button, the connection dot and the stale banner. */
export function LiveHeader({
  actions,
  hasStaleBanner = true,
  ...headerProps
}: LiveHeaderProps): ReactElement {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const status = useAppSelector(state => state.session.connectionStatus);
  return (
    <>
      <Header
        onBack={goBack}
        {...headerProps}
        actions={
          <>
            <ConnectionDot status={status} />
            {actions}
          </>
        }
      />
      {hasStaleBanner && status === 'offline' && (
        <Banner tone="warning" icon={WifiOff} message={t('shared.stale')} />
      )}
    </>
  );
}
