import emojiGroups from 'unicode-emoji-json/data-by-group.json';

export const EMOJI_COLUMN_COUNT = 6;

/** Older phones draw later emoji as empty boxes. */
const MAX_EMOJI_VERSION = 13.1;

export interface EmojiRow {
  /** The name of the group that begins with this row. */
  title?: string;
  emojis: { emoji: string; name: string }[];
}

export function listEmojiRows(query: string): EmojiRow[] {
  const searchText = query.trim().toLowerCase();
  return emojiGroups.flatMap(group => {
    const emojis = group.emojis.filter(
      entry =>
        Number(entry.emoji_version) <= MAX_EMOJI_VERSION &&
        (entry.name.toLowerCase().includes(searchText) ||
          entry.emoji === searchText),
    );
    return Array.from(
      { length: Math.ceil(emojis.length / EMOJI_COLUMN_COUNT) },
      (_value, rowIndex) => ({
        title: rowIndex === 0 ? group.name : undefined,
        emojis: emojis.slice(
          rowIndex * EMOJI_COLUMN_COUNT,
          (rowIndex + 1) * EMOJI_COLUMN_COUNT,
        ),
      }),
    );
  });
}
