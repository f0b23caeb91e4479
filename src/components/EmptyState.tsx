import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';
import { useTabBarClearance } from './useBottomInset';
import { useIsLargeText } from './useIsLargeText';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the illustration that `icon` selects. */
  illustration?: ReactNode;
  /** Buttons. */
  children?: ReactNode;
}

/** Centred in the available height, and scrolls when it does not fit. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  children,
}: EmptyStateProps) {
  const tabBarClearance = useTabBarClearance();
  const isInSheet = useBottomSheetInternal(true) !== null;
  // Large text needs the illustration's space.
  const hasIllustration = !useIsLargeText();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.container,
        !isInSheet && { paddingBottom: tabBarClearance },
      ]}
    >
      {hasIllustration &&
        (icon ? <Illustration icon={icon} tone={tone} /> : illustration)}
      <View style={styles.labels}>
        <Text variant="title" role="heading" isCentered>
          {title}
        </Text>
        <Text color="textMetadata" isCentered>
          {message}
        </Text>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 16,
  },
  labels: { maxWidth: 320, paddingTop: 16, gap: 8 },
  actions: { minWidth: 180, maxWidth: '100%', paddingTop: 28, gap: 10 },
});
