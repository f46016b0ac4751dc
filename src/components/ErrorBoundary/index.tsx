import {useEffect, type ReactElement, type ReactNode} from 'react';
import {
  ErrorBoundary as BaseErrorBoundary,
  useErrorBoundary,
} from 'react-error-boundary';
import {ErrorState} from 'components/ErrorState';
import {Screen} from 'components/Screen';
import {useTranslation} from 'i18n';
import {useDevice} from 'platform/DeviceContext';
import {CodeLoadError} from './createLazyComponent';

export {createLazyComponent} from './createLazyComponent';

const AUTOMATIC_RETRY_INTERVAL_MS = 5000;

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Navigates away from the failed screen. */
  onBack?: () => void;
  /** Retries automatically, for an unattended screen. */
  isUnattended?: boolean;
}

function CrashScreen({
  onBack,
  isUnattended,
}: Omit<ErrorBoundaryProps, 'children'>): ReactElement {
  const {t} = useTranslation();
  const {reloadApp} = useDevice();
  const {error, resetBoundary} = useErrorBoundary();
  const needsReload = error instanceof CodeLoadError && reloadApp !== undefined;
  const retryScreen = needsReload ? reloadApp : resetBoundary;
  const topic = needsReload ? 'loadFailed' : 'crash';

  useEffect(() => {
    if (!isUnattended) {
      return undefined;
    }
    const timer = setInterval(retryScreen, AUTOMATIC_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isUnattended, retryScreen]);

  function leaveScreen(): void {
    onBack?.();
    resetBoundary();
  }

  return (
    <Screen isCentered>
      <ErrorState
        title={t(`common.${topic}.title`)}
        message={t(`common.${topic}.message`)}
        onRetry={retryScreen}
        secondaryAction={
          onBack && {label: t('common.back'), onPress: leaveScreen}
        }
      />
    </Screen>
  );
}

export function ErrorBoundary({
  children,
  ...crashScreenProps
}: ErrorBoundaryProps): ReactElement {
  return (
    <BaseErrorBoundary fallback={<CrashScreen {...crashScreenProps} />}>
      {children}
    </BaseErrorBoundary>
  );
}
