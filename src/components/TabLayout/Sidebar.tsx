import type {ReactElement} from 'react';
import {Badge} from 'components/Badge';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useStyles} from 'theme';
import {createStyles} from './styles';
import type {TabListProps} from './types';

export function Sidebar<Value extends string>({
  label,
  tabs,
  value,
  onChange,
}: TabListProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Card
      role="tablist"
      aria-label={label}
      aria-orientation="vertical"
      padding="sm"
      gap="xs">
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[
              styles.sidebarTab,
              isSelected && styles.selectedSidebarTab,
            ]}>
            <Icon icon={tab.icon} tone={isSelected ? 'accent' : 'secondary'} />
            <Stack gap="none" isFlexible>
              <Text variant="strong" tone={isSelected ? 'default' : 'neutral'}>
                {tab.label}
              </Text>
              {tab.hint ? (
                <Text variant="caption" tone="secondary">
                  {tab.hint}
                </Text>
              ) : null}
            </Stack>
            {tab.badgeCount ? <Badge count={tab.badgeCount} /> : null}
          </Touchable>
        );
      })}
    </Card>
  );
}
