import { StyleSheet, View, type ViewProps } from 'react-native';
import { MaxFontScaleContext } from '../../../components/Text';
import { radii } from '../../../theme/layout';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/ThemeProvider';
import { MAX_HEADER_FONT_SCALE } from '../../../theme/typography';

export function FloatingCard({ style, ...props }: ViewProps) {
  const styles = useStyles(createStyles);
  return (
    <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
      <View style={[styles.card, style]} {...props} />
    </MaxFontScaleContext>
  );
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
