import type {ReactElement} from 'react';
import {
  FormScrollView,
  type FormScrollViewProps,
} from 'components/FormScrollView';
import {useStyles} from 'theme';
import {createStyles} from './styles';

/** A scrolling column that fills its parent, such as the content of a tab. */
export function ScrollArea({
  contentContainerStyle,
  style,
  ...scrollProps
}: FormScrollViewProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <FormScrollView
      tabIndex={0}
      {...scrollProps}
      style={[styles.area, style]}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}
