import { StyleSheet, View } from 'react-native';
import type { CommentThread } from '../../api/comments';
import type { Item } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { ITEM_TYPE_APPEARANCES } from '../../components/Tile';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';

const ANCHOR_NOUNS = { doc: 'text', sheet: 'cell', deck: 'slide' };

interface ThreadQuoteProps {
  itemType: Item['type'];
  thread: CommentThread;
  isDetached: boolean;
  numberOfLines: number;
}

/** What a thread is about. */
export function ThreadQuote({
  itemType,
  thread,
  isDetached,
  numberOfLines,
}: ThreadQuoteProps) {
  const styles = useStyles(createStyles);
  const anchorNoun = ANCHOR_NOUNS[itemType];
  const label = thread.anchorBlockId
    ? `On this ${anchorNoun}`
    : `On the whole ${ITEM_TYPE_APPEARANCES[itemType].label.toLowerCase()}`;
  const isHighlighted =
    thread.anchorBlockId !== null && !isDetached && !thread.resolved;
  return (
    <View style={[styles.quote, isHighlighted && styles.highlightedQuote]}>
      <Text
        variant="secondary"
        color="textMetadata"
        numberOfLines={numberOfLines}
      >
        {thread.quote || label}
      </Text>
      {isDetached && (
        <Badge
          icon="unlink-outline"
          label={`Detached · ${anchorNoun} deleted`}
        />
      )}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    quote: {
      flexShrink: 1,
      alignItems: 'flex-start',
      gap: 4,
      paddingLeft: 10,
      paddingVertical: 2,
      borderLeftWidth: 3,
      borderLeftColor: colors.selectedFill,
    },
    highlightedQuote: { borderLeftColor: colors.commentUnderline },
  });
}
