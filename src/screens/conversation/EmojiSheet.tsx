import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { MenuPressable } from '../../components/MenuPressable';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useBottomInset } from '../../components/useBottomInset';
import { gutters, radii, TAP_TARGET_SIZE } from '../../theme/layout';
import { EMOJI_COLUMN_COUNT, type EmojiRow, listEmojiRows } from './emojiRows';

interface EmojiSheetProps {
  onSelect(emoji: string): void;
  onClose(): void;
}

export function EmojiSheet({ onSelect, onClose }: EmojiSheetProps) {
  const [query, setQuery] = useState('');
  const rows = useMemo(() => listEmojiRows(query), [query]);
  const paddingBottom = useBottomInset();

  function renderRow({ item: row }: { item: EmojiRow }) {
    return (
      <>
        {row.title && <SectionHeader title={row.title} />}
        <View style={styles.row}>
          {row.emojis.map(({ emoji, name }) => (
            <MenuPressable
              key={emoji}
              aria-label={name}
              style={styles.cell}
              onPress={() => {
                onSelect(emoji);
                onClose();
              }}
            >
              <Text allowFontScaling={false} style={styles.emoji}>
                {emoji}
              </Text>
            </MenuPressable>
          ))}
        </View>
      </>
    );
  }

  return (
    <BottomSheet title="Add a reaction" height="75%" onClose={onClose}>
      <View style={styles.gutter}>
        <TextField
          label="Search emoji"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={setQuery}
        />
      </View>
      <BottomSheetFlatList
        data={rows}
        keyExtractor={(row: EmojiRow) => row.emojis[0].emoji}
        renderItem={renderRow}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.gutter, { paddingBottom }]}
        ListEmptyComponent={
          <Text color="textMetadata" isCentered style={styles.emptyLabel}>
            No emoji match. Try another word.
          </Text>
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: gutters.list },
  row: { flexDirection: 'row' },
  cell: {
    width: `${100 / EMOJI_COLUMN_COUNT}%`,
    height: TAP_TARGET_SIZE + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  emoji: { fontSize: 30, lineHeight: 38 },
  emptyLabel: { paddingTop: 32 },
});
