import { type Route, useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFavorites } from '../api/favorites';
import { useFolders } from '../api/folders';
import { CountBadge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { Wordmark } from '../components/Logo';
import { MenuButton } from '../components/MenuButton';
import { getTabAccessibilityLabel } from '../components/TabBar';
import { Text } from '../components/Text';
import { ITEM_TYPE_APPEARANCES, WorkspaceTile } from '../components/Tile';
import { useCurrentWorkspace } from '../hooks/useCurrentWorkspace';
import { useCreateActions } from '../screens/home/useCreateActions';
import { gutters, SIDEBAR_WIDTH } from '../theme/layout';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import { SidebarRow } from './SidebarRow';
import { useTabs } from './tabs';

interface SidebarProps {
  focusedRoute: Partial<Route<string, { itemId?: string; folderId?: string }>>;
}

export function Sidebar({ focusedRoute: { name, params } }: SidebarProps) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const workspace = useCurrentWorkspace();
  const { data: favorites = [] } = useFavorites();
  const { data: folders = [] } = useFolders();
  const { actions, sheets } = useCreateActions(params?.folderId ?? null);
  const tabs = useTabs(name, screen =>
    navigation.navigate('Tabs', { screen }, { pop: true }),
  );
  const rootFolders = folders.filter(folder => folder.parentId === null);
  const workspaceTab = tabs[tabs.length - 1];
  return (
    <View
      role="navigation"
      style={[
        styles.sidebar,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <View style={styles.header}>
        <Wordmark background="backgroundSidebar" />
        <MenuButton
          label="Create"
          icon="add"
          variant="primary"
          actions={actions}
        />
      </View>
      <ScrollView contentContainerStyle={styles.rows}>
        <View role="tablist">
          {tabs.slice(0, -1).map(tab => (
            <SidebarRow
              key={tab.label}
              role="tab"
              label={tab.label}
              accessibilityLabel={getTabAccessibilityLabel(tab)}
              icon={tab.icon}
              trailing={
                tab.badgeCount > 0 && <CountBadge count={tab.badgeCount} />
              }
              isSelected={tab.isSelected}
              onPress={tab.onPress}
            />
          ))}
        </View>
        {favorites.length > 0 && <SidebarHeading title="Favorites" />}
        {favorites.map(({ id, title, type }) => (
          <SidebarRow
            key={id}
            label={title}
            icon={ITEM_TYPE_APPEARANCES[type].icon}
            iconColor={ITEM_TYPE_APPEARANCES[type].tone}
            isSelected={id === params?.itemId}
            onPress={() => navigation.navigate('Item', { itemId: id })}
          />
        ))}
        {rootFolders.length > 0 && <SidebarHeading title="Folders" />}
        {rootFolders.map(folder => (
          <SidebarRow
            key={folder.id}
            label={folder.name}
            icon="folder-outline"
            trailing={
              <Icon name="chevron-forward" size={20} color="controlBorder" />
            }
            isSelected={folder.id === params?.folderId}
            onPress={() =>
              navigation.navigate('Folder', { folderId: folder.id })
            }
          />
        ))}
      </ScrollView>
      {workspace && (
        <View
          role="tablist"
          style={[
            styles.footer,
            workspaceTab.isSelected && styles.selectedFooter,
          ]}
        >
          <View style={styles.footerRow}>
            <ListRow
              role="tab"
              aria-selected={workspaceTab.isSelected}
              title={workspace.name}
              subtitle="Workspace"
              leading={
                <WorkspaceTile name={workspace.name} isCurrent size={40} />
              }
              trailing={<Icon name="settings-outline" />}
              minHeight={76}
              onPress={workspaceTab.onPress}
            />
          </View>
        </View>
      )}
      {sheets}
    </View>
  );
}

function SidebarHeading({ title }: { title: string }) {
  const styles = useStyles(createStyles);
  return (
    <Text
      variant="label"
      color="textSubtle"
      role="heading"
      style={styles.heading}
    >
      {title}
    </Text>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    sidebar: {
      flex: 1,
      width: SIDEBAR_WIDTH,
      backgroundColor: colors.backgroundSidebar,
    },
    header: {
      paddingTop: 12,
      paddingBottom: 12,
      paddingLeft: 24,
      paddingRight: gutters.list,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    rows: { paddingHorizontal: gutters.list, paddingVertical: 2 },
    heading: { paddingTop: 18, paddingBottom: 8, paddingHorizontal: 12 },
    footer: {
      overflow: 'hidden',
      borderTopWidth: 1,
      borderTopColor: colors.separator,
    },
    selectedFooter: { backgroundColor: colors.surface },
    // The footer clips the row's own, inset separator.
    footerRow: { marginTop: -1, paddingHorizontal: 8 },
  });
}
