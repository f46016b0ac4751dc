import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useStyles, useTheme} from 'theme';
import {
  STATUS_APPEARANCES,
  type Status,
  type StatusAppearance,
} from './appearances';
import {createStyles} from './styles';

export {STATUS_APPEARANCES, type StatusAppearance};

/** Either a standard `status`, whose word `label` may replace, or a custom tone, icon and label. */
type StatusPillProps =
  {status: Status; label?: string} | (StatusAppearance & {label: string});

export function StatusPill(props: StatusPillProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const {tone, icon, label} =
    'status' in props
      ? {
          ...STATUS_APPEARANCES[props.status],
          label: props.label ?? t(`terms.statuses.${props.status}`),
        }
      : props;
  const {fill, border} = colors.status[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.pill, {backgroundColor: fill, borderColor: border}]}>
        <Icon icon={icon} tone={tone} size={14} />
        <Text variant="label" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}
