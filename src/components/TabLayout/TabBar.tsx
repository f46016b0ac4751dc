import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {ScrollView, View, type LayoutRectangle} from 'react-native';
import {Badge} from 'components/Badge';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';
import type {TabListProps} from './types';

const SCROLL_THROTTLE_MS = 50;

/** Keeps the selected tab centred, so that its neighbours show that the bar scrolls. */
export function TabBar<Value extends string>({
  label,
  tabs,
  value,
  onChange,
}: TabListProps<Value>): ReactElement {
  const {isPhone, sizes} = useTheme();
  const styles = useStyles(createStyles);
  const scrollRef = useRef<ScrollView>(null);
  const [barWidth, setBarWidth] = useState(0);
  const [centersByValue, setCentersByValue] = useState<Record<string, number>>(
    {},
  );
  const [contentWidth, setContentWidth] = useState(0);
  const [currentOffset, setCurrentOffset] = useState(0);
  const hasHiddenTabs =
    barWidth > 0 && contentWidth - currentOffset - barWidth > sizes.touchTarget;
  const targetOffset = Math.max(0, (centersByValue[value] ?? 0) - barWidth / 2);

  useEffect(() => {
    scrollRef.current?.scrollTo({x: targetOffset, animated: false});
  }, [targetOffset, contentWidth]);

  function recordCenter(tabValue: Value, {x, width}: LayoutRectangle): void {
    setCentersByValue(centers => ({...centers, [tabValue]: x + width / 2}));
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onLayout={event => setBarWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
        onScroll={event => setCurrentOffset(event.nativeEvent.contentOffset.x)}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        contentContainerStyle={styles.barContent}>
        <View role="tablist" aria-label={label} style={styles.barTabs}>
          {tabs.map(tab => {
            const isSelected = tab.value === value;
            return (
              <Touchable
                key={tab.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(tab.value)}
                onLayout={event =>
                  recordCenter(tab.value, event.nativeEvent.layout)
                }
                style={styles.barTab}>
                {!isPhone && (
                  <Icon
                    icon={tab.icon}
                    tone={isSelected ? 'accent' : 'secondary'}
                    size={sizes.iconSmall}
                  />
                )}
                <Text
                  variant="label"
                  tone={isSelected ? 'default' : 'secondary'}>
                  {tab.label}
                </Text>
                {tab.badgeCount ? <Badge count={tab.badgeCount} /> : null}
                {isSelected && <View style={styles.indicator} />}
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
      {hasHiddenTabs && (
        <View style={styles.overflowHint}>
          <Icon icon={ChevronRight} size={sizes.iconSmall} />
        </View>
      )}
    </View>
  );
}
