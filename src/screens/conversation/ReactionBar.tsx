import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReactionGroup } from '../../api/reactions';
import { Icon } from '../../components/Icon';
import { ScalePressable } from '../../components/ScalePressable';
import { Text } from '../../components/Text';
import { formatCount } from '../../formatting/formatCount';
import { useCurrentUser } from '../../store/hooks';
import { radii, TAP_TARGET_SIZE } from '../../theme/layout';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { EmojiSheet } from './EmojiSheet';

interface ReactionBarProps {
  reactions: ReactionGroup[];
  isAlignedRight?: boolean;
  onToggle(emoji: string): void;
}

/** Empty without reactions; the first one is added from MessageActionsSheet. */
export function ReactionBar({
  reactions,
  isAlignedRight,
  onToggle,
}: ReactionBarProps) {
  const styles = useStyles(createStyles);
  const user = useCurrentUser();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (reactions.length === 0) {
    return null;
  }
  return (
    <View style={[styles.bar, isAlignedRight && styles.rightBar]}>
      {reactions.map(({ emoji, userIds }) => {
        const isSelected = userIds.includes(user.id);
        const label = `${emoji} ${formatCount(userIds.length, 'reaction')}${isSelected ? ', including yours' : ''}`;
        return (
          <ReactionButton
            key={emoji}
            label={label}
            isSelected={isSelected}
            onPress={() => onToggle(emoji)}
          >
            <Text>{emoji}</Text>
            <Text
              variant="label"
              color={isSelected ? 'document' : 'textSubtle'}
            >
              {userIds.length}
            </Text>
          </ReactionButton>
        );
      })}
      <ReactionButton
        label="Add reaction"
        onPress={() => setIsPickerOpen(true)}
      >
        <Icon name="happy-outline" size={20} />
      </ReactionButton>
      {isPickerOpen && (
        <EmojiSheet
          onSelect={onToggle}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

interface ReactionButtonProps {
  label: string;
  isSelected?: boolean;
  onPress(): void;
  children: ReactNode;
}

function ReactionButton({
  label,
  isSelected,
  onPress,
  children,
}: ReactionButtonProps) {
  const styles = useStyles(createStyles);
  return (
    <ScalePressable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.capsule, isSelected && styles.selectedCapsule]}>
        {children}
      </View>
    </ScalePressable>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    bar: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: 6,
      marginBottom: -4,
    },
    rightBar: { justifyContent: 'flex-end' },
    target: { minHeight: TAP_TARGET_SIZE, justifyContent: 'center' },
    capsule: {
      minWidth: TAP_TARGET_SIZE,
      minHeight: 36,
      paddingHorizontal: 10,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      borderRadius: radii.capsule,
      borderWidth: 1.5,
      borderColor: colors.controlFill,
      backgroundColor: colors.controlFill,
    },
    selectedCapsule: {
      borderColor: colors.document,
      backgroundColor: colors.documentFill,
    },
  });
}
