import { StyleSheet, View } from 'react-native';
import { gutters, radii } from '../theme/layout';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import { ContextMenu, type MenuAction } from './ContextMenu';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';
import { useMenuAnchor } from './useMenuAnchor';
import { useResponsiveLayout } from './useResponsiveLayout';

interface CreateButtonProps {
  actions: MenuAction[];
  bottomOffset: number;
}

export function CreateButton({ actions, bottomOffset }: CreateButtonProps) {
  const styles = useStyles(createStyles);
  const { viewRef, anchor, openMenu, closeMenu } = useMenuAnchor();
  // The sidebar has this button instead.
  if (useResponsiveLayout().hasSidebar) {
    return null;
  }
  const closeIcon = (
    <View style={styles.button}>
      <Icon name="close" size={26} color="textOnAction" />
    </View>
  );
  return (
    <View
      ref={viewRef}
      collapsable={false}
      style={[styles.container, { bottom: bottomOffset }]}
    >
      <ScalePressable
        aria-label="Create"
        style={styles.button}
        onPress={openMenu}
      >
        <Icon name="add" size={28} color="textOnAction" />
      </ScalePressable>
      {anchor && (
        <ContextMenu
          anchor={anchor}
          actions={actions}
          preview={closeIcon}
          onClose={closeMenu}
        />
      )}
    </View>
  );
}

function createStyles({ colors, shadows }: Theme) {
  return StyleSheet.create({
    container: { position: 'absolute', right: gutters.list },
    button: {
      width: 52,
      height: 52,
      borderRadius: radii.capsule,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.actionBackground,
      ...shadows.createButton,
    },
  });
}
