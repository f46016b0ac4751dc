import type {ReactElement, ReactNode} from 'react';
import {
  ErrorBoundary as BaseErrorBoundary,
  useErrorBoundary,
} from 'react-error-boundary';
import {ErrorState} from 'components/ErrorState';
import {Screen} from 'components/Screen';
import {useTranslation} from 'i18n';

export interface ErrorBoundaryProps {
  children: ReactNode;
  /** Navigates away from the failed screen. */
  onBack?: () => void;
}

function CrashScreen({
  onBack,
}: Pick<ErrorBoundaryProps, 'onBack'>): ReactElement {
  const {t} = useTranslation();
  const {resetBoundary} = useErrorBoundary();

  function leaveScreen(): void {
    onBack?.();
    resetBoundary();
  }

  return (
    <Screen>
      <ErrorState
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        onRetry={resetBoundary}
        secondaryAction={
          onBack && {label: t('common.back'), onPress: leaveScreen}
        }
      />
    </Screen>
  );
}

export function ErrorBoundary({
  children,
  onBack,
}: ErrorBoundaryProps): ReactElement {
  return (
    <BaseErrorBoundary fallback={<CrashScreen onBack={onBack} />}>
      {children}
    </BaseErrorBoundary>
  );
}
