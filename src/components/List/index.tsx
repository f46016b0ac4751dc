import {useIsFocused} from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import {Platform, View} from 'react-native';
import {useStyles} from 'theme';
import {createStyles} from './styles';

export type ListRef<Item> = FlashListRef<Item>;

interface ListProps<Item> extends FlashListProps<Item> {
  data: readonly Item[];
  keyExtractor: (item: Item, index: number) => string;
  /** Null while the list is not rendered. */
  ref?: Ref<ListRef<Item> | null>;
}

/** With FlashList's default, the viewport would follow a row that moves in a live ranking. */
const FIXED_SCROLL_POSITION = {disabled: true};

function RowGap(): ReactElement {
  const styles = useStyles(createStyles);
  return <View style={styles.gap} />;
}

function RestoredList<Item>({
  firstIndexRef,
  ref,
  initialScrollIndex,
  onScroll,
  ...listProps
}: ListProps<Item> & {
  firstIndexRef: RefObject<number | undefined>;
}): ReactElement {
  const styles = useStyles(createStyles);
  const listRef = useRef<ListRef<Item>>(null);
  const [startIndex] = useState(() =>
    Math.min(
      firstIndexRef.current ?? initialScrollIndex ?? 0,
      listProps.data.length - 1,
    ),
  );
  useImperativeHandle<ListRef<Item> | null, ListRef<Item> | null>(
    ref,
    () => listRef.current,
  );
  return (
    <FlashList
      tabIndex={0}
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      ItemSeparatorComponent={RowGap}
      contentContainerStyle={styles.content}
      {...listProps}
      ref={listRef}
      initialScrollIndex={startIndex > 0 ? startIndex : undefined}
      onScroll={event => {
        firstIndexRef.current = listRef.current?.getFirstVisibleIndex();
        onScroll?.(event);
      }}
    />
  );
}

/**
 * A virtualised list that fills its parent. Rows are recycled, so they must not keep state about their item.
 * In a browser a covered screen has no height and FlashList would mount every row, so there the list is
 * unmounted while its screen lacks focus, and its position is restored afterwards.
 */
export function List<Item>(props: ListProps<Item>): ReactElement {
  const styles = useStyles(createStyles);
  const isFocused = useIsFocused();
  const firstIndexRef = useRef<number>(undefined);
  const isRendered = isFocused || Platform.OS !== 'web';
  return (
    <View style={styles.container}>
      {isRendered && <RestoredList {...props} firstIndexRef={firstIndexRef} />}
    </View>
  );
}
