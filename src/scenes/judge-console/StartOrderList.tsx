import SearchX from 'lucide-react-native/icons/search-x';
import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import {EmptyState} from 'components/EmptyState';
import {List, type ListRef} from 'components/List';
import {useTranslation} from 'i18n';
import type {RoutineSlot} from 'scenes/shared/judging/judgeSchedule';
import {useJudging} from 'scenes/shared/judging/JudgingProvider';
import {useTheme, type Theme} from 'theme';
import {RoutineRow} from './RoutineRow';
import type {JudgeConsoleViewModel} from './useJudgeConsoleViewModel';

/** Returns the count of rows that stay visible above the highlighted one. */
function getLeadingRowCount({isLandscapePhone, isShort}: Theme): number {
  if (isLandscapePhone) {
    return 1;
  }
  return isShort ? 2 : 3;
}

export function StartOrderList({
  viewModel,
}: {
  viewModel: JudgeConsoleViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const {pass, getView} = useJudging();
  const {currentSlot, isSearching, isSplit, openSlot, selectedSlot, slots} =
    viewModel;
  const leadingRowCount = getLeadingRowCount(useTheme());
  const listRef = useRef<ListRef<RoutineSlot>>(null);
  const highlightedSlot = isSplit ? selectedSlot : currentSlot;
  const highlightedIndex =
    highlightedSlot && !isSearching ? slots.indexOf(highlightedSlot) : -1;
  const firstIndex = Math.max(0, highlightedIndex - leadingRowCount);

  const revealHighlightedRow = useEffectEvent(() => {
    const visibleRange = listRef.current?.computeVisibleIndices();
    if (
      visibleRange &&
      highlightedIndex >= 0 &&
      (highlightedIndex < visibleRange.startIndex ||
        highlightedIndex > visibleRange.endIndex)
    ) {
      void listRef.current?.scrollToIndex({index: firstIndex});
    }
  });
  // Only the judge changes `selectedSlot`, so a live update never scrolls the list.
  useEffect(() => revealHighlightedRow(), [selectedSlot?.id]);

  return (
    <List
      ref={listRef}
      data={slots}
      initialScrollIndex={firstIndex}
      keyExtractor={slot => slot.id}
      renderItem={({item}) => (
        <RoutineRow
          view={getView(item)}
          isHighlighted={item === highlightedSlot}
          isPanelHead={pass.role === 'panelHead'}
          onPress={openSlot}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t('console.noMatches.title')}
          message={t('console.noMatches.message')}
        />
      }
    />
  );
}
