import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';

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

export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {icon ? <Illustration icon={icon} tone={tone} /> : illustration}
      <View style={styles.labels}>
        <Text variant="title" role="heading" isCentered>
          {title}
        </Text>
        <Text color="textMetadata" isCentered>
          {message}
        </Text>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingTop: 16,
    paddingBottom: 64,
  },
  labels: { maxWidth: 320, paddingTop: 16, gap: 8 },
  actions: { minWidth: 180, paddingTop: 28, gap: 10 },
});
