import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii } from '../../../theme/layout';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/ThemeProvider';

export function FloatingCard({ style, ...props }: ViewProps) {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...props} />;
}

function createStyles({ colors, shadows }: Theme) {
  return StyleSheet.create({
    card: {
      borderRadius: radii.menu,
      borderCurve: 'continuous',
      overflow: 'hidden',
      backgroundColor: colors.surfaceElevated,
      ...shadows.floating,
    },
  });
}
