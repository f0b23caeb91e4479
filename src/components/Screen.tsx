import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorName } from '../theme/colors';
import { HEADER_FADE_HEIGHT, MAX_CONTENT_WIDTH } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { Gradient } from './Gradient';
import { useResponsiveLayout } from './useResponsiveLayout';

/** With a list's own gutter, 40 points. */
const WIDE_MARGIN = 24;

/** Shown under the header of every screen. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps {
  header?: ReactNode;
  background?: ColorName;
  /** Lets the children span a wide window instead of centring at MAX_CONTENT_WIDTH. */
  isFullWidth?: boolean;
  /** The top of the children does not scroll, so nothing fades under the header. */
  hasFixedTop?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  background = 'background',
  isFullWidth,
  hasFixedTop,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  const margin = useResponsiveLayout().isWide && !isFullWidth ? WIDE_MARGIN : 0;
  const padding = {
    paddingTop: Math.max(insets.top, 8),
    paddingLeft: insets.left + margin,
    paddingRight: insets.right + margin,
  };
  return (
    <View
      style={[styles.fill, padding, { backgroundColor: colors[background] }]}
    >
      <View style={[styles.fill, !isFullWidth && styles.centered]}>
        {header}
        {banner}
        <View style={[styles.fill, hasFixedTop && styles.fixedTop]}>
          {children}
          {!hasFixedTop && (
            <View style={styles.fade}>
              <Gradient color={background} opacities={[1, 0.6, 0]} />
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fixedTop: { marginTop: 8 },
  fade: {
    ...StyleSheet.absoluteFill,
    height: HEADER_FADE_HEIGHT,
    pointerEvents: 'none',
  },
  centered: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
