import { Pressable, StyleSheet, View } from 'react-native';
import type { Item } from '../../api/types';
import { Button } from '../../components/Button';
import type { MenuAction } from '../../components/ContextMenu';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MenuButton } from '../../components/MenuButton';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { formatDayInSentence } from '../../formatting/formatTime';
import { gutters, MAX_CONTENT_WIDTH } from '../../theme/layout';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { DeckSlide } from './DeckSlide';
import type { LiveSlide } from './live/useDeck';
import { formatSourceName, type LinkView } from './slide/linkView';

export interface SlideButton {
  label: string;
  icon?: MenuAction['icon'];
  onPress(): void;
}

interface SlideRowProps {
  deck: Item;
  slide: LiveSlide;
  isSelected: boolean;
  threadCount: number;
  menuActions: MenuAction[];
  /** Shown under the caption. */
  buttons: SlideButton[];
  onPress(): void;
  onOpenThreads(): void;
}

function describeSources(views: LinkView[]): string {
  const savedAt = views.find(view => view.status === 'removed')?.savedAt;
  if (savedAt) {
    return `Showing the last copy, from ${formatDayInSentence(savedAt)}`;
  }
  // The body's source says more than the title's.
  return [
    ...new Set(views.map(formatSourceName).filter(Boolean).reverse()),
  ].join(', ');
}

export function SlideRow({
  deck,
  slide,
  isSelected,
  threadCount,
  menuActions,
  buttons,
  onPress,
  onOpenThreads,
}: SlideRowProps) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const isLinked =
    slide.views.length > 0 && slide.views.every(view => view.status === 'live');
  return (
    <View role="group" aria-label={`Slide ${slide.number}`} style={styles.row}>
      <Pressable
        accessibilityHint="Selects this slide"
        accessibilityState={{ selected: isSelected }}
        onPress={() => onPress()}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <DeckSlide
          deck={deck}
          views={slide.views}
          style={isSelected && styles.selected}
        />
      </Pressable>
      <View style={styles.caption}>
        <Text variant="label">{slide.number}</Text>
        {isLinked && (
          <Icon name="link-outline" size={17} color="textMetadata" />
        )}
        <Text
          variant="secondary"
          color="textMetadata"
          numberOfLines={isLargeText ? 2 : 1}
          style={styles.fill}
        >
          {describeSources(slide.views)}
        </Text>
        {threadCount > 0 && (
          <IconButton
            variant="plain"
            icon="chatbox-ellipses-outline"
            label={`Comments on slide ${slide.number}`}
            badgeCount={threadCount}
            onPress={onOpenThreads}
          />
        )}
        <MenuButton
          variant="plain"
          label={`Actions for slide ${slide.number}`}
          actions={menuActions}
        />
      </View>
      {buttons.length > 0 && (
        <View style={styles.buttons}>
          {buttons.map(button => (
            <Button
              key={button.label}
              {...button}
              variant="outline"
              isSmall
              style={styles.button}
            />
          ))}
        </View>
      )}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: {
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      alignSelf: 'center',
      paddingTop: 3,
      paddingHorizontal: gutters.list,
    },
    pressed: { opacity: 0.85 },
    selected: { boxShadow: `0 0 0 2.5px ${colors.deck}` },
    caption: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingLeft: 4,
    },
    fill: { flex: 1, minWidth: 0 },
    buttons: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: 8,
      paddingBottom: 16,
    },
    button: { flexGrow: 1 },
  });
}
