import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  type CSSAnimationProperties,
  useReducedMotion,
} from 'react-native-reanimated';
import { gutters, radii } from '../theme/layout';
import { durationsMs } from '../theme/motion';
import { useTheme } from '../theme/ThemeProvider';
import { Card } from './Card';
import { Gradient } from './Gradient';

/** A CSS animation runs off the JavaScript thread, also in a browser. */
const SHIMMER: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ translateX: '-100%' }] },
    to: { transform: [{ translateX: '100%' }] },
  },
  animationDuration: durationsMs.shimmer,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
  animationFillMode: 'backwards',
};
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
  const isMotionReduced = useReducedMotion();
  const shape = {
    width,
    height,
    borderRadius: radius,
    backgroundColor: colors.selectedFill,
  };
  const animationDelay = rowIndex * durationsMs.shimmerRowStagger;
  return (
    <View style={[styles.skeleton, shape]}>
      {!isMotionReduced && (
        <Animated.View
          style={[StyleSheet.absoluteFill, SHIMMER, { animationDelay }]}
        >
          <Gradient color="shimmer" opacities={[0, 1, 0]} isHorizontal />
        </Animated.View>
      )}
    </View>
  );
}

/** A card of rows shaped like ListRows. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }) {
  const { colors } = useTheme();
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
          <View style={[styles.labels, { borderTopColor: colors.separator }]}>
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
  skeleton: { overflow: 'hidden' },
  row: {
    height: 64,
    paddingLeft: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  labels: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 8,
    paddingRight: 16,
    borderTopWidth: 1,
  },
  page: { paddingHorizontal: gutters.document, paddingTop: 20, gap: 14 },
});
