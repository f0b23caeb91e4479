import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { type Tab, TabBar } from '../components/TabBar';
import { HomeScreen } from '../screens/home/HomeScreen';
import { WorkspaceScreen } from '../screens/settings/WorkspaceScreen';
import { useServices } from '../services/ServicesContext';

const TAB_ICONS: Record<string, Pick<Tab, 'icon' | 'selectedIcon'>> = {
  Home: { icon: 'home-outline', selectedIcon: 'home' },
  Workspace: { icon: 'briefcase-outline', selectedIcon: 'briefcase' },
};

export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: props => <MainTabBar {...props} />,
  screens: {
    Home: { screen: HomeScreen, linking: '' },
    Workspace: { screen: WorkspaceScreen, linking: 'workspace' },
  },
});

function MainTabBar({ state, navigation }: BottomTabBarProps) {
  const { triggerHaptic } = useServices();
  const tabs = state.routes.map(({ name }, index) => ({
    ...TAB_ICONS[name],
    label: name,
    isSelected: index === state.index,
    onPress: () => {
      triggerHaptic('selection');
      navigation.navigate(name);
    },
  }));
  return <TabBar tabs={tabs} />;
}
