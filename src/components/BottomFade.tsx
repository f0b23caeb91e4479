import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { useTabBarClearance } from './useBottomInset';

/** Fades content into the screen's colour behind a floating bar. */
export function BottomFade({ color }: { color: ColorName }) {
  const { colors } = useTheme();
  const height = useTabBarClearance();
  const gradientId = `fade${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden style={[styles.fade, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors[color]} stopOpacity={0} />
            <Stop offset={0.6} stopColor={colors[color]} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
});
