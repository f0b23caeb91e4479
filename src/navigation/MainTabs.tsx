import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { type Tab, TabBar } from '../components/TabBar';
import { HomeScreen } from '../screens/home/HomeScreen';
import { WorkspaceScreen } from '../screens/settings/WorkspaceScreen';
import { useServices } from '../services/ServicesContext';
import { useUnreadNotificationCount } from '../api/inbox';
import { useUnreadMessageCount } from '../api/rooms';
import { ChatListScreen } from '../screens/chat/ChatListScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { SearchScreen } from '../screens/search/SearchScreen';

const TAB_ICONS: Record<string, Pick<Tab, 'icon' | 'selectedIcon'>> = {
  Home: { icon: 'home-outline', selectedIcon: 'home' },
  Chat: { icon: 'chatbubbles-outline', selectedIcon: 'chatbubbles' },
  Search: { icon: 'search-outline', selectedIcon: 'search' },
  Inbox: { icon: 'file-tray-outline', selectedIcon: 'file-tray' },
  Workspace: { icon: 'briefcase-outline', selectedIcon: 'briefcase' },
};

export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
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
  const badgeCounts: Record<string, number> = {
    Chat: useUnreadMessageCount(),
    Inbox: useUnreadNotificationCount(),
  };
  const tabs = state.routes.map(({ name }, index) => ({
    ...TAB_ICONS[name],
    label: name,
    badgeCount: badgeCounts[name],
    isSelected: index === state.index,
    onPress: () => {
      triggerHaptic('selection');
      navigation.navigate(name);
    },
  }));
  return <TabBar tabs={tabs} />;
}
