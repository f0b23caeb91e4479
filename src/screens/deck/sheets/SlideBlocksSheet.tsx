import { StyleSheet, View } from 'react-native';
import type * as Y from 'yjs';
import { moveLink } from '#content/deck/slide-edits';
import type { Item } from '../../../api/types';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import type { MenuAction } from '../../../components/ContextMenu';
import { ListRow } from '../../../components/ListRow';
import { MenuButton } from '../../../components/MenuButton';
import { DeckSlide } from '../DeckSlide';
import type { LiveSlide } from '../live/useDeck';
import { describeLink, formatSourceName } from '../slide/linkView';
import { listMoveActions, type SlideActions } from '../useSlideActions';
import { LinkTile } from './LinkTile';

interface SlideBlocksSheetProps {
  deck: Item;
  doc: Y.Doc;
  slide: LiveSlide;
  actions: SlideActions;
  onClose(): void;
}

export function SlideBlocksSheet({
  deck,
  doc,
  slide,
  actions,
  onClose,
}: SlideBlocksSheetProps) {
  const openPicker = (linkId?: string) =>
    actions.setSheet({ kind: 'picker', slideId: slide.id, linkId });

  function listLinkActions(index: number): MenuAction[] {
    const link = slide.links[index];
    const openAction: MenuAction = {
      label: 'Go to source',
      icon: 'open-outline',
      onPress: () => actions.openSource(link.source),
    };
    return [
      ...(slide.views[index].status === 'live' ? [openAction] : []),
      {
        label: 'Link another block',
        icon: 'link-outline',
        onPress: () => openPicker(link.id),
      },
      ...listMoveActions(index, slide.links.length, toIndex =>
        moveLink(doc, slide, link, toIndex),
      ),
      {
        label: 'Remove',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => actions.removeLink(link),
      },
    ];
  }

  return (
    <BottomSheet
      title={`Slide ${slide.number}`}
      subtitle="Change the words in their doc or sheet"
      onClose={onClose}
    >
      <DeckSlide deck={deck} views={slide.views} style={styles.preview} />
      {slide.links.length > 0 && (
        <Card>
          {slide.views.map((view, index) => {
            const { title, kind } = describeLink(view);
            return (
              <ListRow
                key={slide.links[index].id}
                title={title}
                subtitle={
                  view.status === 'removed'
                    ? 'Source removed'
                    : formatSourceName(view) || kind
                }
                leading={<LinkTile view={view} />}
                trailing={
                  <View style={styles.menu}>
                    <MenuButton
                      variant="plain"
                      label={`Actions for ${title}`}
                      actions={listLinkActions(index)}
                    />
                  </View>
                }
              />
            );
          })}
        </Card>
      )}
      <Button label="Add a block" icon="add" onPress={() => openPicker()} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: { marginTop: 1 },
  menu: { marginRight: -10 },
});
