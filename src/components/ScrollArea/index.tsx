import type {ReactElement, Ref} from 'react';
import {ScrollView, type ScrollViewProps} from 'react-native';
import {useStyles} from 'theme';
import {createStyles} from './styles';

export interface ScrollAreaProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A scrolling column that fills its parent, such as the content of a tab. */
export function ScrollArea({
  contentContainerStyle,
  style,
  ...scrollProps
}: ScrollAreaProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      tabIndex={0}
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      style={[styles.area, style]}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}
