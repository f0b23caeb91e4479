import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, TAP_TARGET_SIZE } from '../theme/layout';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';

/** A floating capsule of plain IconButtons. */
export function ButtonGroup({ style, ...props }: ViewProps) {
  const styles = useStyles(createStyles);
  return <View style={[styles.group, style]} {...props} />;
}

function createStyles({ colors, shadows }: Theme) {
  return StyleSheet.create({
    group: {
      minHeight: TAP_TARGET_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.capsule,
      backgroundColor: colors.surfaceElevated,
      ...shadows.floating,
    },
  });
}
