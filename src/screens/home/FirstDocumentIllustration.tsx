import { StyleSheet, View } from 'react-native';
import { ItemTile } from '../../components/Tile';
import { radii } from '../../theme/layout';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';

/** Back to front. */
const PAGE_TYPES = ['deck', 'sheet', 'doc'] as const;
const LINE_WIDTHS = ['92%', '70%', '82%'] as const;

export function FirstDocumentIllustration() {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.illustration}>
      {PAGE_TYPES.map(type => (
        <View key={type} style={[styles.page, styles[type]]}>
          <ItemTile type={type} size={36} />
          <View style={styles.lines}>
            {LINE_WIDTHS.map(width => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

function createStyles({ colors, shadows }: Theme) {
  return StyleSheet.create({
    illustration: { width: 240, height: 140 },
    page: {
      position: 'absolute',
      width: 92,
      height: 116,
      padding: 14,
      borderRadius: radii.input,
      backgroundColor: colors.surfaceElevated,
      ...shadows.card,
    },
    deck: { left: 8, top: 14, transform: [{ rotate: '-12deg' }] },
    sheet: {
      right: 8,
      top: 14,
      alignItems: 'flex-end',
      transform: [{ rotate: '12deg' }],
    },
    doc: { left: 74, ...shadows.floating },
    lines: { alignSelf: 'stretch', paddingTop: 14, gap: 7 },
    line: {
      height: 5,
      borderRadius: radii.capsule,
      backgroundColor: colors.selectedFill,
    },
  });
}
