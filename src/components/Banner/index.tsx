import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button, type ButtonProps} from 'components/Button';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {LiveRegion} from 'components/LiveRegion';
import {Text} from 'components/Text';
import type {IconComponent} from 'components/types';
import {useTranslation} from 'i18n';
import {useStyles, useTheme} from 'theme';
import {BANNER_APPEARANCES, type BannerTone} from './appearances';
import {createStyles} from './styles';

interface BannerProps {
  message: string;
  title?: string;
  tone?: BannerTone;
  icon?: IconComponent;
  action?: ButtonProps;
  onDismiss?: () => void;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const {statusTone, defaultIcon} = BANNER_APPEARANCES[tone];
  const {fill, border} = colors.status[statusTone];
  return (
    <View style={[styles.banner, {backgroundColor: fill, borderColor: border}]}>
      <Icon icon={icon ?? defaultIcon} tone={statusTone} />
      <View style={styles.body}>
        <LiveRegion
          role={tone === 'error' ? 'alert' : 'status'}
          announcement={tone === 'info' ? undefined : message}
          style={styles.texts}>
          {title ? (
            <Text variant="strong" tone={statusTone}>
              {title}
            </Text>
          ) : null}
          <Text variant={title ? 'caption' : 'label'}>{message}</Text>
        </LiveRegion>
        {action && <Button isCompact {...action} />}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          label={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}
