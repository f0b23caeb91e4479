import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { getPresenceColor } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';

const MIN_SIZE_FOR_TWO_INITIALS = 40;

export interface AvatarSubject {
  id: string;
  displayName: string;
  /** A path on the server. */
  avatarUrl?: string | null;
  isAgent?: boolean;
}

export function getAvatarRadius(
  { isAgent }: AvatarSubject,
  size: number,
): number {
  return size * (isAgent ? 0.3 : 0.5);
}

/** People are circles and agents are rounded squares. */
export function Avatar({
  subject,
  size = 40,
}: {
  subject: AvatarSubject;
  size?: number;
}) {
  const theme = useTheme();
  const { serverUrl } = useServices();
  const shape = {
    width: size,
    height: size,
    borderRadius: getAvatarRadius(subject, size),
  };
  const backgroundColor = subject.isAgent
    ? theme.colors.agent
    : getPresenceColor(theme, subject.id);
  return (
    <View aria-hidden style={[styles.avatar, shape, { backgroundColor }]}>
      {subject.isAgent ? (
        <Icon name="sparkles" size={size * 0.56} color="textOnTint" />
      ) : (
        <Text
          variant="label"
          color="textOnTint"
          allowFontScaling={false}
          style={{ fontSize: Math.max(13, size * 0.38), lineHeight: size }}
        >
          {getInitials(
            subject.displayName,
            size >= MIN_SIZE_FOR_TWO_INITIALS ? 2 : 1,
          )}
        </Text>
      )}
      {subject.avatarUrl && (
        <Image
          source={{ uri: `${serverUrl}${subject.avatarUrl}` }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

function getInitials(name: string, maxCount: number): string {
  const words = name.split(/\s+/).slice(0, maxCount);
  return words
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

const styles = StyleSheet.create({
  avatar: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderCurve: 'continuous',
  },
});
