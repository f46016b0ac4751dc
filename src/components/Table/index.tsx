import {sumBy} from 'es-toolkit';
import {Fragment, useState, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {List} from 'components/List';
import {Text} from 'components/Text';
import {useStyles, useTheme} from 'theme';
import {getCellLayout, type Column} from './columns';
import {createStyles, ROW_PADDING} from './styles';
import {TableRow, type RowOptions} from './TableRow';

export type {Column};

interface TableProps<Item> extends RowOptions<Item> {
  /** The accessible name. */
  label: string;
  data: readonly Item[];
  keyExtractor: (item: Item, index: number) => string;
  /** `fill` takes the parent's height and virtualises the rows. `plain` draws all rows, for a short table in a scrolling page. */
  layout?: 'fill' | 'plain';
  /** Returns the heading to draw above a row that starts a section. */
  getSectionTitle?: (index: number) => string | undefined;
  /** Full-width content after the last row. */
  footer?: ReactElement | null;
  /** Called near the end of a `fill` table. */
  onEndReached?: () => void;
}

/** Scrolls horizontally when the columns are wider than the parent. */
export function Table<Item>({
  label,
  data,
  keyExtractor,
  layout = 'fill',
  getSectionTitle,
  footer,
  onEndReached,
  ...rowOptions
}: TableProps<Item>): ReactElement {
  const {fontScale} = useTheme();
  const styles = useStyles(createStyles);
  const [viewportWidth, setViewportWidth] = useState(0);
  const {columns} = rowOptions;
  const minWidth =
    sumBy(columns, column => column.width) * fontScale + 2 * ROW_PADDING;
  const isOverflowing = viewportWidth > 0 && minWidth > viewportWidth;
  const footerRow = footer && (
    <View role="row">
      <View role="cell" aria-colspan={columns.length} style={styles.footer}>
        {footer}
      </View>
    </View>
  );

  function renderRow(item: Item, index: number): ReactElement {
    const sectionTitle = getSectionTitle?.(index);
    return (
      <>
        {sectionTitle ? (
          <View role="row">
            <View
              role="cell"
              aria-colspan={columns.length}
              style={styles.sectionTitle}>
              <Text variant="overline" tone="secondary">
                {sectionTitle}
              </Text>
            </View>
          </View>
        ) : null}
        <TableRow item={item} index={index} {...rowOptions} />
      </>
    );
  }

  return (
    <View style={[styles.frame, layout === 'fill' && styles.fill]}>
      <ScrollView
        horizontal
        scrollEnabled={isOverflowing}
        tabIndex={isOverflowing ? 0 : undefined}
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
        contentContainerStyle={styles.growing}>
        <View
          role="table"
          aria-label={label}
          aria-rowcount={data.length + (footer ? 2 : 1)}
          style={[styles.growing, {width: minWidth}]}>
          <View role="row" aria-rowindex={1} style={styles.header}>
            {columns.map(column => (
              <View
                key={column.key}
                role="columnheader"
                aria-label={column.title}
                style={[styles.cell, getCellLayout(column, fontScale)]}>
                <Text
                  variant="overline"
                  tone="secondary"
                  align={column.align}
                  numberOfLines={1}
                  style={styles.title}>
                  {column.shortTitle ?? column.title}
                </Text>
              </View>
            ))}
          </View>
          {layout === 'fill' ? (
            <List
              role="rowgroup"
              data={data}
              keyExtractor={keyExtractor}
              renderItem={({item, index}) => renderRow(item, index)}
              ItemSeparatorComponent={null}
              ListFooterComponent={footerRow}
              contentContainerStyle={undefined}
              onEndReached={onEndReached}
            />
          ) : (
            <View role="rowgroup">
              {data.map((item, index) => (
                <Fragment key={keyExtractor(item, index)}>
                  {renderRow(item, index)}
                </Fragment>
              ))}
              {footerRow}
            </View>
          )}
        </View>
      </ScrollView>
    </View>
  );
}
