import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorName } from '../theme/colors';
import { MAX_CONTENT_WIDTH } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';

/** Shown under the header of every screen. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps {
  header?: ReactNode;
  background?: ColorName;
  /** Lets the children span a wide window instead of centring at MAX_CONTENT_WIDTH. */
  isFullWidth?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  background = 'background',
  isFullWidth,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  const padding = {
    paddingTop: Math.max(insets.top, 8),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View
      style={[styles.fill, padding, { backgroundColor: colors[background] }]}
    >
      <View style={[styles.fill, !isFullWidth && styles.centered]}>
        {header}
        {banner}
        <View style={styles.fill}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
