import { StyleSheet, View } from 'react-native';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';
import { Avatar, type AvatarSubject, getAvatarRadius } from './Avatar';
import { Text } from './Text';

const MAX_AVATAR_COUNT = 3;
const AVATAR_SIZE = 30;
const RING_WIDTH = 2;

export function PresenceGroup({ subjects }: { subjects: AvatarSubject[] }) {
  const styles = useStyles(createStyles);
  const hiddenCount = subjects.length - MAX_AVATAR_COUNT;
  return (
    <View
      accessible
      role="img"
      aria-label={`Here now: ${subjects.map(subject => subject.displayName).join(', ')}`}
      style={styles.group}
    >
      {subjects.slice(0, MAX_AVATAR_COUNT).map(subject => (
        <View
          key={subject.id}
          style={[
            styles.ring,
            {
              borderRadius: getAvatarRadius(subject, AVATAR_SIZE) + RING_WIDTH,
            },
          ]}
        >
          <Avatar subject={subject} size={AVATAR_SIZE} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text
          variant="caption"
          color="textSubtle"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.hiddenCount}
        >
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    group: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: 15,
      paddingRight: 7,
    },
    ring: {
      marginLeft: -8,
      padding: RING_WIDTH,
      backgroundColor: colors.surfaceElevated,
    },
    hiddenCount: { paddingHorizontal: 4 },
  });
}
