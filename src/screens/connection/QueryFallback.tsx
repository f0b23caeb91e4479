import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../../api/errors';
import { EmptyState } from '../../components/EmptyState';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/Skeleton';
import { gutters, HEADER_FADE_HEIGHT } from '../../theme/layout';
import { QueryLoadError } from './QueryLoadError';

interface QueryFallbackProps {
  query: { error: unknown; refetch(): void };
  /** Completes "Couldn’t load …". */
  subject: string;
  /** The header above the skeleton. */
  sectionTitle?: string;
  /** For rows that are not in a card. */
  skeleton?: ReactNode;
}

/** The content of a list screen whose query has no data: a skeleton, or the reason. */
export function QueryFallback({
  query: { error, refetch },
  subject,
  sectionTitle,
  skeleton = <SkeletonList />,
}: QueryFallbackProps) {
  if (hasErrorCode(error, 'not_found') || hasErrorCode(error, 'forbidden')) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title="No access"
        message="This was deleted, or isn’t shared with you."
      />
    );
  }
  if (error) {
    return <QueryLoadError subject={subject} onRetry={refetch} />;
  }
  return (
    <View style={[styles.skeleton, !sectionTitle && styles.untitledSkeleton]}>
      {sectionTitle && <SectionHeader title={sectionTitle} />}
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: gutters.list },
  untitledSkeleton: { paddingTop: HEADER_FADE_HEIGHT },
});
