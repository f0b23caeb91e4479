import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii } from '../theme/layout';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';

/** Clips the separator above its first ListRow. */
export function Card({ style, children, ...props }: ViewProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.card, style]} {...props}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

interface CardSegmentProps extends Pick<ViewProps, 'children'> {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a card, for a virtualised list. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  const styles = useStyles(createStyles);
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}
    >
      <View style={isFirst && styles.content}>{children}</View>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  const surface = {
    overflow: 'hidden',
    borderCurve: 'continuous',
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  } as const;
  return StyleSheet.create({
    card: { ...surface, borderWidth: 1, borderRadius: radii.card },
    content: { marginTop: -1 },
    segment: { ...surface, borderLeftWidth: 1, borderRightWidth: 1 },
    firstSegment: {
      borderTopWidth: 1,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    lastSegment: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
  });
}
