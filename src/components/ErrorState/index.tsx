import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {EmptyState, type EmptyStateProps} from 'components/EmptyState';
import {useTranslation} from 'i18n';

interface ErrorStateProps extends Partial<
  Pick<EmptyStateProps, 'icon' | 'message' | 'secondaryAction' | 'title'>
> {
  onRetry?: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  title,
  message,
  icon = CircleAlert,
  secondaryAction,
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={icon}
      tone="warning"
      title={title ?? t('common.loadFailed.title')}
      message={message ?? t('common.loadFailed.message')}
      primaryAction={
        onRetry && {
          label: t('common.retry'),
          icon: RotateCw,
          isLoading: isRetrying,
          onPress: onRetry,
        }
      }
      secondaryAction={secondaryAction}
    />
  );
}
