import { useRef, useState } from 'react';
import { View } from 'react-native';
import { ContextMenu, type MenuAction } from './ContextMenu';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { measureView, type MenuAnchor } from './MenuPressable';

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
  const viewRef = useRef<View>(null);
  const [anchor, setAnchor] = useState<MenuAnchor>();
  return (
    <View ref={viewRef} collapsable={false}>
      <IconButton
        icon={icon}
        label={label}
        variant={variant}
        onPress={() => setAnchor(measureView(viewRef.current))}
      />
      {anchor && (
        <ContextMenu
          anchor={anchor}
          actions={actions}
          onClose={() => setAnchor(undefined)}
        />
      )}
    </View>
  );
}
