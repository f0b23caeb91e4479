import { View } from 'react-native';
import { ContextMenu, type MenuAction } from './ContextMenu';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { useMenuAnchor } from './useMenuAnchor';

interface MenuButtonProps {
  label: string;
  actions: MenuAction[];
  icon?: IconName;
  variant?: 'floating' | 'plain' | 'primary';
}

export function MenuButton({
  label,
  actions,
  icon = 'ellipsis-horizontal',
  variant,
}: MenuButtonProps) {
  const { viewRef, anchor, openMenu, closeMenu } = useMenuAnchor();
  return (
    <View ref={viewRef} collapsable={false}>
      <IconButton
        icon={icon}
        label={label}
        variant={variant}
        onPress={openMenu}
      />
      {anchor && (
        <ContextMenu anchor={anchor} actions={actions} onClose={closeMenu} />
      )}
    </View>
  );
}
