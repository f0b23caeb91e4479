import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabBar } from '../components/TabBar';
import { useResponsiveLayout } from '../components/useResponsiveLayout';
import { ChatListScreen } from '../screens/chat/ChatListScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { WorkspaceScreen } from '../screens/settings/WorkspaceScreen';
import { useServices } from '../services/ServicesContext';
import { getHiddenProps } from './getHiddenProps';
import { ScreenLayout } from './ScreenLayout';
import { useTabs } from './tabs';

export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <TabScreenLayout>{children}</TabScreenLayout>,
  tabBar: props => <MainTabBar {...props} />,
  screens: {
    Home: { screen: HomeScreen, linking: '' },
    Chat: { screen: ChatListScreen, linking: 'chat' },
    Search: { screen: SearchScreen, linking: 'search' },
    Inbox: { screen: InboxScreen, linking: 'inbox' },
    Workspace: { screen: WorkspaceScreen, linking: 'workspace' },
  },
});

function MainTabBar({ state, navigation }: BottomTabBarProps) {
  const { triggerHaptic } = useServices();
  const { hasSidebar } = useResponsiveLayout();
  const tabs = useTabs(state.routes[state.index].name, name => {
    triggerHaptic('selection');
    navigation.navigate(name);
  });
  return hasSidebar ? null : <TabBar tabs={tabs} />;
}

/** On the web an inactive tab stays in the page. */
function TabScreenLayout({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <View style={StyleSheet.absoluteFill} {...getHiddenProps(!isFocused)}>
      <ScreenLayout>{children}</ScreenLayout>
    </View>
  );
}
