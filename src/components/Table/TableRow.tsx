import {memo, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useStyles, useTheme, type StatusTone} from 'theme';
import {getCellLayout, type Column} from './columns';
import {createStyles} from './styles';

/** ARIA row indexes start at 1, which is the header. */
const FIRST_BODY_ROW_INDEX = 2;

export interface RowOptions<Item> {
  columns: readonly Column<Item>[];
  onRowPress?: (item: Item) => void;
  /** Tints a row's background. */
  getRowTone?: (item: Item) => StatusTone | undefined;
  /** Draws a row's plain cells in the secondary tone. */
  isRowMuted?: (item: Item) => boolean;
  /** A full-width cell under a row's other cells, for the columns that do not fit a phone. */
  renderDetail?: (item: Item) => ReactNode;
}

function BodyRow<Item>({
  item,
  index,
  columns,
  onRowPress,
  getRowTone,
  isRowMuted,
  renderDetail,
}: RowOptions<Item> & {item: Item; index: number}): ReactElement {
  const {colors, fontScale} = useTheme();
  const styles = useStyles(createStyles);
  const tone = getRowTone?.(item);
  const isMuted = isRowMuted?.(item);
  const cells = columns.map(column => {
    const content = column.renderCell(item, index);
    const isPlain = typeof content === 'string' || typeof content === 'number';
    return (
      <View
        key={column.key}
        role="cell"
        style={[styles.cell, getCellLayout(column, fontScale)]}>
        {isPlain ? (
          <Text
            variant={column.variant}
            tone={isMuted ? 'secondary' : column.tone}
            align={column.align}
            isNumeric={column.align === 'right'}>
            {content}
          </Text>
        ) : (
          content
        )}
      </View>
    );
  });
  const detail = renderDetail?.(item);
  if (detail) {
    cells.push(
      <View key="detail" role="cell" style={styles.detail}>
        {detail}
      </View>,
    );
  }
  const rowProps = {
    'aria-rowindex': index + FIRST_BODY_ROW_INDEX,
    style: [
      styles.row,
      detail ? styles.wrapping : null,
      tone && {backgroundColor: colors.status[tone].fill},
    ],
  };
  return onRowPress ? (
    <Touchable role="row" {...rowProps} onPress={() => onRowPress(item)}>
      {cells}
    </Touchable>
  ) : (
    <View role="row" {...rowProps}>
      {cells}
    </View>
  );
}

/** Renders again only if its item, its index or an option changes identity. */
export const TableRow = memo(BodyRow) as typeof BodyRow;
