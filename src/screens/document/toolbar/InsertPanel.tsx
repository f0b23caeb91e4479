import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { MenuPressable } from '../../../components/MenuPressable';
import { Text } from '../../../components/Text';
import { radii } from '../../../theme/layout';
import { FloatingCard } from './FloatingCard';
import type { CommandProps } from './FormatKey';
import { PathGlyph } from './glyphs';

interface InsertPanelProps extends CommandProps {
  onImage(): void;
  onLiveTable(): void;
  onLink(): void;
  onClose(): void;
}

export function InsertPanel({
  onCommand,
  onImage,
  onLiveTable,
  onLink,
  onClose,
}: InsertPanelProps) {
  const choices = [
    { label: 'Image', icon: <Icon name="image-outline" />, onPress: onImage },
    {
      label: 'Table',
      icon: <PathGlyph name="table" />,
      onPress: () => onCommand('insertTable'),
    },
    {
      label: 'Live table',
      icon: <Icon name="grid-outline" />,
      onPress: onLiveTable,
    },
    { label: 'Link', icon: <Icon name="link" />, onPress: onLink },
    {
      label: 'Divider',
      icon: <Icon name="remove" />,
      onPress: () => onCommand('insertDivider'),
    },
  ];
  return (
    <FloatingCard role="menu" aria-label="Insert" style={styles.card}>
      {choices.map(({ label, icon, onPress }) => (
        <MenuPressable
          key={label}
          role="menuitem"
          aria-label={label}
          style={styles.choice}
          onPress={() => {
            onClose();
            onPress();
          }}
        >
          {icon}
          <Text
            variant="caption"
            color="textSubtle"
            isCentered
            maxFontSizeMultiplier={1.15}
          >
            {label}
          </Text>
        </MenuPressable>
      ))}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 6 },
  choice: {
    flex: 1,
    minHeight: 64,
    paddingVertical: 8,
    gap: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
});
