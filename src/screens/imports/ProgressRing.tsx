import { StyleSheet, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';

const RING_SIZE = 200;
const STROKE_WIDTH = 14;
const ANIMATION_DURATION_MS = 500;

interface ProgressRingProps {
  /** Between 0 and 1. */
  fraction: number;
  caption: string;
  title: string;
  sourceName: string;
}

export function ProgressRing({
  fraction,
  caption,
  title,
  sourceName,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const percentage = Math.min(100, Math.floor(fraction * 100));
  return (
    <View style={styles.container}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.ring}
      >
        <AnimatedCircularProgress
          size={RING_SIZE}
          width={STROKE_WIDTH}
          fill={percentage}
          rotation={0}
          lineCap="round"
          duration={isMotionReduced ? 0 : ANIMATION_DURATION_MS}
          tintColor={colors.actionBackground}
          backgroundColor={colors.selectedFill}
        />
        <View style={styles.labels}>
          <Text
            variant="largeTitle"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.percentage}
          >
            {percentage}%
          </Text>
          <Text
            variant="secondary"
            color="textMetadata"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {caption}
          </Text>
        </View>
      </View>
      <Text variant="title" role="heading" isCentered>
        {title}
      </Text>
      <Text color="textMetadata" numberOfLines={2} isCentered>
        {sourceName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingBottom: 24,
    paddingHorizontal: 16,
    gap: 8,
  },
  ring: { marginTop: 12, marginBottom: 16 },
  labels: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  percentage: { fontSize: 44, lineHeight: 50, fontVariant: ['tabular-nums'] },
});
