import {Children, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useStyles, useTheme, type Spacing} from 'theme';
import {createStyles} from './styles';

interface GridProps {
  children: ReactNode;
  /** Scales with the system font size. */
  minColumnWidth: number;
  gap?: Spacing;
}

/** Lays out children in as many equal columns as fit. The cells of a row have the same height. */
export function Grid({
  children,
  minColumnWidth,
  gap = 'md',
}: GridProps): ReactElement {
  const {fontScale, spacing} = useTheme();
  const styles = useStyles(createStyles);
  const [width, setWidth] = useState(0);
  const columnCount = Math.max(
    1,
    Math.floor(width / (minColumnWidth * fontScale + spacing[gap])),
  );
  const inset = spacing[gap] / 2;
  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.grid, {margin: -inset}]}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={{width: `${100 / columnCount}%`, padding: inset}}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}
