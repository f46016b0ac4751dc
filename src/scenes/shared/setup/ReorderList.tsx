import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type {ReactElement} from 'react';
import {IconButton} from 'components/IconButton';
import {ListRow} from 'components/ListRow';
import {Stack} from 'components/Stack';
import {useTranslation} from 'i18n';

export interface OrderedItem {
  id: string;
  name: string;
}

interface ReorderListProps {
  items: readonly OrderedItem[];
  onChange: (items: OrderedItem[]) => void;
}

/** Reorders with buttons, which work by keyboard and screen reader too. */
export function ReorderList({items, onChange}: ReorderListProps): ReactElement {
  const {t} = useTranslation();

  function moveItem(item: OrderedItem, targetIndex: number): void {
    const otherItems = items.filter(other => other !== item);
    onChange([
      ...otherItems.slice(0, targetIndex),
      item,
      ...otherItems.slice(targetIndex),
    ]);
  }

  return (
    <Stack gap="xs">
      {items.map((item, index) => (
        <ListRow
          key={item.id}
          title={item.name}
          actions={
            <>
              <IconButton
                icon={ArrowUp}
                label={t('setup.moveUp', {name: item.name})}
                isDisabled={index === 0}
                onPress={() => moveItem(item, index - 1)}
              />
              <IconButton
                icon={ArrowDown}
                label={t('setup.moveDown', {name: item.name})}
                isDisabled={index === items.length - 1}
                onPress={() => moveItem(item, index + 1)}
              />
            </>
          }
        />
      ))}
    </Stack>
  );
}
