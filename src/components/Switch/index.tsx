import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ToggleRow, type ToggleProps} from 'components/ToggleRow';
import {useStyles} from 'theme';
import {createStyles} from './styles';

export function Switch(props: ToggleProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <ToggleRow role="switch" {...props}>
      <View style={[styles.track, props.value && styles.checkedTrack]}>
        <View style={[styles.thumb, props.value && styles.checkedThumb]} />
      </View>
    </ToggleRow>
  );
}
