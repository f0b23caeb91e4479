import { StyleSheet, View } from 'react-native';
import { type Tone, TONES } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const RADIUS_RATIO = 0.3;

export const ITEM_TYPE_APPEARANCES = {
  doc: { label: 'Doc', icon: 'document-text', tone: 'document' },
  sheet: { label: 'Sheet', icon: 'grid', tone: 'spreadsheet' },
  deck: { label: 'Deck', icon: 'easel', tone: 'deck' },
} satisfies Record<string, { label: string; icon: IconName; tone: Tone }>;

function getTileShape(size: number) {
  return { width: size, height: size, borderRadius: size * RADIUS_RATIO };
}

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'neutral', size = 40 }: IconTileProps) {
  const { colors } = useTheme();
  const { color, fill } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        getTileShape(size),
        { backgroundColor: colors[fill] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

export function ItemTile({
  type,
  size,
}: {
  type: keyof typeof ITEM_TYPE_APPEARANCES;
  size?: number;
}) {
  const { icon, tone } = ITEM_TYPE_APPEARANCES[type];
  return <IconTile icon={icon} tone={tone} size={size} />;
}

interface WorkspaceTileProps {
  name: string;
  isCurrent: boolean;
  size?: number;
}

export function WorkspaceTile({
  name,
  isCurrent,
  size = 48,
}: WorkspaceTileProps) {
  const { colors } = useTheme();
  const backgroundColor = isCurrent
    ? colors.actionBackground
    : colors.controlFill;
  return (
    <View
      aria-hidden
      style={[styles.tile, getTileShape(size), { backgroundColor }]}
    >
      <Text
        variant="title"
        color={isCurrent ? 'textOnAction' : 'textSubtle'}
        allowFontScaling={false}
      >
        {Array.from(name)[0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderCurve: 'continuous',
  },
});
