import { useUnreadNotificationCount } from '../api/inbox';
import { useUnreadMessageCount } from '../api/rooms';
import type { Tab } from '../components/TabBar';

const TAB_ICONS = {
  Home: { icon: 'home-outline', selectedIcon: 'home' },
  Chat: { icon: 'chatbubbles-outline', selectedIcon: 'chatbubbles' },
  Search: { icon: 'search-outline', selectedIcon: 'search' },
  Inbox: { icon: 'file-tray-outline', selectedIcon: 'file-tray' },
  Workspace: { icon: 'briefcase-outline', selectedIcon: 'briefcase' },
} as const;

type TabName = keyof typeof TAB_ICONS;

const TAB_NAMES = Object.keys(TAB_ICONS) as TabName[];

/** The entries of both the tab bar and the sidebar. */
export function useTabs(
  selectedName: string | undefined,
  onSelect: (name: TabName) => void,
): Tab[] {
  const badgeCounts: Partial<Record<TabName, number>> = {
    Chat: useUnreadMessageCount(),
    Inbox: useUnreadNotificationCount(),
  };
  return TAB_NAMES.map(name => ({
    ...TAB_ICONS[name],
    label: name,
    badgeCount: badgeCounts[name] ?? 0,
    isSelected: name === selectedName,
    onPress: () => onSelect(name),
  }));
}
