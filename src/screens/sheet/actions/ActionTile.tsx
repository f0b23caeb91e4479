import { Pressable, StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { radii } from '../../../theme/layout';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/ThemeProvider';

interface ActionTileProps {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress(): void;
}

export function ActionTile({
  icon,
  label,
  isDestructive,
  onPress,
}: ActionTileProps) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const color = isDestructive ? 'error' : 'textSubtle';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.tile,
        isLargeText && styles.wideTile,
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} color={color} />
      <Text variant="caption" color={color} isCentered>
        {label}
      </Text>
    </Pressable>
  );
}

function createStyles({ colors, shadows }: Theme) {
  return StyleSheet.create({
    tile: {
      flex: 1,
      minHeight: 64,
      paddingHorizontal: 2,
      paddingVertical: 11,
      gap: 2,
      alignItems: 'center',

      borderRadius: radii.input,
      borderCurve: 'continuous',
      backgroundColor: colors.surface,
      ...shadows.card,
    },
    wideTile: { minWidth: '40%' },
    pressed: { backgroundColor: colors.controlFill },
  });
}
