import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useStyles, useTheme} from 'theme';
import {Sidebar} from './Sidebar';
import {createStyles} from './styles';
import {TabBar} from './TabBar';
import type {TabListProps} from './types';

interface TabLayoutProps<Value extends string> extends TabListProps<Value> {
  /** The selected tab's content. It scrolls itself: use ScrollArea, List or Table. */
  children: ReactNode;
  /** Content above the sidebar. Narrow screens have no sidebar and do not render it. */
  sidebarHeader?: ReactNode;
}

/** Fills a `<Screen layout="fill">`. */
export function TabLayout<Value extends string>({
  children,
  sidebarHeader,
  ...listProps
}: TabLayoutProps<Value>): ReactElement {
  const {isWide} = useTheme();
  const styles = useStyles(createStyles);
  const selectedTab = listProps.tabs.find(tab => tab.value === listProps.value);
  return (
    <View style={styles.layout}>
      {isWide ? (
        <ScrollView
          style={styles.sidebar}
          contentContainerStyle={styles.sidebarContent}>
          {sidebarHeader}
          <Sidebar {...listProps} />
        </ScrollView>
      ) : (
        <TabBar {...listProps} />
      )}
      <View
        role="tabpanel"
        aria-label={selectedTab?.label}
        style={styles.panel}>
        {children}
      </View>
    </View>
  );
}
