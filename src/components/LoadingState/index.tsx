import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';

export function LoadingState({message}: {message?: string}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View role="status" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accentText} />
      <Text tone="secondary" align="center">
        {message ?? t('common.loading')}
      </Text>
    </View>
  );
}
