import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { Gradient } from './Gradient';
import { useTabBarClearance } from './useBottomInset';

/** Fades content into the screen's colour behind a floating bar. */
export function BottomFade({ color }: { color: ColorName }) {
  const height = useTabBarClearance();
  return (
    <View style={[styles.fade, { height }]}>
      <Gradient color={color} opacities={[0, 0.85, 1]} />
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
