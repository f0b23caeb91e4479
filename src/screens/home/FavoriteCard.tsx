import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { Item } from '../../api/types';
import type { ListRowProps } from '../../components/ListRow';
import { MenuPressable } from '../../components/MenuPressable';
import { Text } from '../../components/Text';
import { ITEM_TYPE_APPEARANCES } from '../../components/Tile';
import { useIsLargeText } from '../../components/useIsLargeText';
import { TONES } from '../../theme/colors';
import { radii } from '../../theme/layout';
import type { Theme } from '../../theme/theme';
import { useStyles, useTheme } from '../../theme/ThemeProvider';
import { fonts } from '../../theme/typography';

export const FAVORITE_CARD_SIZE = { width: 142, height: 128 };

const THUMBNAIL_SIZE = { width: 140, height: 62 };

/** Each type's page as two outlines: `accent` in its tint and `detail` in a pale one. */
const THUMBNAIL_PATHS = {
  doc: {
    accent: 'M26 25h42v3H26z',
    detail: 'M26 38h86v1H26zM26 46h70v1H26zM26 54h78v1H26z',
  },
  sheet: {
    accent: 'M26 24h24v5H26zM58 24h24v5H58zM90 24h24v5H90z',
    detail:
      'M26 37h24v4H26zM58 37h24v4H58zM90 37h24v4H90zM26 49h24v4H26zM58 49h24v4H58zM90 49h24v4H90z',
  },
  deck: {
    accent: 'M26 25h32v3H26zM106 28h8v26h-8z',
    detail: 'M26 38h36v1H26zM26 46h26v1H26zM78 44h8v10h-8zM92 36h8v18h-8z',
  },
} satisfies Record<Item['type'], object>;

interface FavoriteCardProps extends Pick<
  ListRowProps,
  'onPress' | 'onOpenMenu'
> {
  item: Item;
}

export function FavoriteCard({ item, ...handlers }: FavoriteCardProps) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { colors } = useTheme();
  const { label, tone } = ITEM_TYPE_APPEARANCES[item.type];
  const { color, fill } = TONES[tone];
  const { accent, detail } = THUMBNAIL_PATHS[item.type];
  const pathProps = {
    fill: colors[color],
    stroke: colors[color],
    strokeWidth: 3,
    strokeLinejoin: 'round',
  } as const;
  return (
    <MenuPressable
      aria-label={`${item.title}, favorite ${label.toLowerCase()}`}
      style={[styles.card, isLargeText && styles.wideCard]}
      {...handlers}
    >
      <View style={[styles.thumbnail, { backgroundColor: colors[fill] }]}>
        <Svg {...THUMBNAIL_SIZE}>
          <Rect
            x={14}
            y={13}
            width={112}
            height={60}
            rx={10}
            fill={colors.surface}
          />
          <Path d={accent} {...pathProps} />
          <Path d={detail} opacity={0.25} {...pathProps} />
        </Svg>
      </View>
      <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
        {item.title}
      </Text>
    </MenuPressable>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    card: {
      flexGrow: 1,
      width: FAVORITE_CARD_SIZE.width,
      minHeight: FAVORITE_CARD_SIZE.height,
      overflow: 'hidden',
      borderWidth: 1,
      borderRadius: radii.card,
      borderCurve: 'continuous',
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    wideCard: { width: 240 },
    thumbnail: { alignItems: 'center' },
    title: {
      marginHorizontal: 12,
      marginVertical: 10,
      fontFamily: fonts.semiBold,
    },
  });
}
