import { useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { Card } from './Card';

const SHIMMER_DURATION_MS = 1150;
const ROW_STAGGER_MS = 90;
const TITLE_WIDTHS = ['72%', '56%', '80%', '48%'] as const;

interface SkeletonProps {
  width: DimensionValue;
  height?: number;
  radius?: number;
  rowIndex?: number;
}

export function Skeleton({
  width,
  height = 14,
  radius = radii.capsule,
  rowIndex = 0,
}: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    const pulse = withRepeat(
      withTiming(0.5, { duration: SHIMMER_DURATION_MS / 2 }),
      -1,
      true,
    );
    opacity.set(withDelay(rowIndex * ROW_STAGGER_MS, pulse));
  }, [opacity, rowIndex]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[
        {
          width,
          height,
          borderRadius: radius,
          backgroundColor: colors.selectedFill,
        },
        animatedStyle,
      ]}
    />
  );
}

/** A card of rows shaped like ListRows. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <Card accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_value, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <Skeleton
            width={40}
            height={40}
            radius={radii.tile}
            rowIndex={rowIndex}
          />
          <View style={styles.labels}>
            <Skeleton
              width={TITLE_WIDTHS[rowIndex % TITLE_WIDTHS.length]}
              rowIndex={rowIndex}
            />
            <Skeleton width="36%" height={12} rowIndex={rowIndex} />
          </View>
        </View>
      ))}
    </Card>
  );
}

/** A title and lines of text. */
export function SkeletonPage() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.page}
    >
      <Skeleton width="70%" height={28} />
      {(['100%', '94%', '98%', '60%'] as const).map((width, index) => (
        <Skeleton key={width} width={width} rowIndex={index + 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: 64,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  labels: { flex: 1, gap: 8 },
  page: { paddingHorizontal: 20, paddingTop: 12, gap: 14 },
});
