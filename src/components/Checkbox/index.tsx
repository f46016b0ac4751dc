import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {ToggleRow, type ToggleProps} from 'components/ToggleRow';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';

export function Checkbox(props: ToggleProps): ReactElement {
  const {sizes} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <ToggleRow role="checkbox" {...props}>
      <View style={[styles.box, props.value && styles.checked]}>
        {props.value && <Icon icon={Check} size={sizes.iconSmall} />}
      </View>
    </ToggleRow>
  );
}
