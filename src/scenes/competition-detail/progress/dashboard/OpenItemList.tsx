import type {RoutineKey} from '@chalkmark/scoring';
import {useState, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {CorrectionDialog} from 'scenes/shared/corrections/CorrectionDialog';
import type {CorrectionDraft} from 'scenes/shared/corrections/corrections';
import {useStyles} from 'theme';
import {OpenItemRow} from './OpenItemRow';
import type {OpenItem} from './openItems';
import {createStyles} from './styles';

const COLLAPSED_ITEM_COUNT = 3;
const PAGE_SIZE = 20;

export function OpenItemList({items}: {items: OpenItem[]}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_ITEM_COUNT);
  // The dialog is kept here, because its row may disappear while it is open.
  const [correction, setCorrection] = useState<{
    routineKey: RoutineKey;
    draft: CorrectionDraft;
  } | null>(null);
  const visibleItems = items.slice(0, visibleCount);
  const nextCount = Math.min(items.length - visibleItems.length, PAGE_SIZE);
  const title = t('progress.openItems.title');
  return (
    <>
      {items.length > 0 && (
        <Card role="region" aria-label={title} padding="none" gap="none">
          <Row canWrap gap="none">
            <Text
              variant="overline"
              tone="accent"
              headingLevel={2}
              style={styles.listTitle}>
              {title}
            </Text>
            {nextCount > 0 && (
              <Button
                isCompact
                variant="ghost"
                label={t('progress.openItems.showMore', {count: nextCount})}
                onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
              />
            )}
            {visibleItems.length > COLLAPSED_ITEM_COUNT && (
              <Button
                isCompact
                variant="ghost"
                label={t('progress.openItems.showFewer')}
                onPress={() => setVisibleCount(COLLAPSED_ITEM_COUNT)}
              />
            )}
          </Row>
          {visibleItems.map(item => (
            <OpenItemRow
              key={item.id}
              item={item}
              onCorrect={draft => setCorrection({routineKey: item, draft})}
            />
          ))}
        </Card>
      )}
      {correction && (
        <CorrectionDialog {...correction} onClose={() => setCorrection(null)} />
      )}
    </>
  );
}
