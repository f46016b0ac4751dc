import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from 'components/Text';
import {useStyles} from 'theme';
import {createStyles} from './styles';

/** The count of items that need action. */
export function Badge({count}: {count: number}): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.badge}>
      <Text variant="label" align="center">
        {count}
      </Text>
    </View>
  );
}
