import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, type AvatarSubject } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';

export const MESSAGE_AVATAR_SIZE = 36;

interface MessageLayoutProps {
  author: AvatarSubject;
  timeLabel: string;
  isImported?: boolean;
  /** Follows a message of the same author, and so omits the avatar and name. */
  isContinuation?: boolean;
  children: ReactNode;
}

/** An avatar, name and time around the content of a message or comment. */
export function MessageLayout({
  author,
  timeLabel,
  isImported,
  isContinuation,
  children,
}: MessageLayoutProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <View style={styles.avatar}>
        {!isContinuation && (
          <Avatar subject={author} size={MESSAGE_AVATAR_SIZE} />
        )}
      </View>
      <View style={styles.content}>
        {!isContinuation && (
          <View style={[styles.header, isLargeText && styles.wrappingHeader]}>
            <Text variant="label" numberOfLines={1} style={styles.name}>
              {author.displayName}
            </Text>
            {author.isAgent && <Badge label="Agent" tone="agent" />}
            {isImported && <Badge label="Imported" />}
            <Text variant="caption" color="textMetadata">
              {timeLabel}
            </Text>
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  avatar: { width: MESSAGE_AVATAR_SIZE },
  content: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 6,
    paddingBottom: 2,
  },
  wrappingHeader: { flexWrap: 'wrap' },
  name: { flexShrink: 1 },
});
