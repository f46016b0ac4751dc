import {useState, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {Stack} from 'components/Stack';
import {useTranslation} from 'i18n';

const PAGE_SIZE = 200;

interface PagedItemsProps<Item> {
  items: readonly Item[];
  /** Must set the element's key. */
  renderItem: (item: Item, index: number) => ReactElement;
  initialCount?: number;
}

/** A list inside a scrolling page, which grows by one page on request. */
export function PagedItems<Item>({
  items,
  renderItem,
  initialCount = PAGE_SIZE,
}: PagedItemsProps<Item>): ReactElement {
  const {t} = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = items.length - visibleCount;
  return (
    <Stack gap="sm">
      {items.slice(0, visibleCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          isCompact
          label={t('startListImport.showMore', {
            count: Math.min(hiddenCount, PAGE_SIZE),
          })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Stack>
  );
}
