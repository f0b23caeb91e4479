import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type * as Y from 'yjs';
import type { LinkSource } from '#content/deck/link-source';
import {
  deleteLink,
  deleteSlide,
  duplicateSlide,
  moveSlide,
  writeLink,
  writeSlide,
} from '#content/deck/slide-edits';
import type { SlideBlockLink } from '#content/deck/slides';
import type { MenuAction } from '../../components/ContextMenu';
import { showToast } from '../../components/Toast';
import type { LiveSlide } from './live/useDeck';
import type { SlideButton } from './SlideRow';

export type DeckSheet =
  | { kind: 'reorder' }
  | { kind: 'blocks'; slideId: string }
  /** Without `slideId` the picker makes a new slide; with `linkId` it replaces that link's source. */
  | { kind: 'picker'; slideId?: string; linkId?: string };

interface SlideActionOptions {
  deckId: string;
  doc: Y.Doc;
  slideCount: number;
  onSelect(slideId: string): void;
  onComment(slide: LiveSlide): void;
}

export type SlideActions = ReturnType<typeof useSlideActions>;

/** The commands on slides and links, and the sheet that they have opened. */
export function useSlideActions({
  deckId,
  doc,
  slideCount,
  onSelect,
  onComment,
}: SlideActionOptions) {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<DeckSheet>();

  function startPresenting(slideId?: string) {
    navigation.navigate('Present', { itemId: deckId, slideId });
  }

  function openSource(source: LinkSource) {
    setSheet(undefined);
    const anchorId =
      'blockId' in source
        ? source.blockId
        : `${source.tabId}:${source.startRowId}:${source.startColumnId}`;
    navigation.dispatch(
      StackActions.push('Item', { itemId: source.itemId, anchorId }),
    );
  }

  function removeLink(link: SlideBlockLink) {
    deleteLink(doc, link.id);
    showToast('Removed the block', {
      label: 'Undo',
      onPress: () => writeLink(doc, link),
    });
  }

  function removeSlide(slide: LiveSlide) {
    deleteSlide(doc, slide.id);
    showToast(`Deleted slide ${slide.number}`, {
      label: 'Undo',
      onPress: () => writeSlide(doc, slide),
    });
  }

  function listMenuActions(slide: LiveSlide): MenuAction[] {
    return [
      {
        label: 'Edit blocks',
        icon: 'create-outline',
        onPress: () => setSheet({ kind: 'blocks', slideId: slide.id }),
      },
      {
        label: 'Comment',
        icon: 'chatbox-ellipses-outline',
        onPress: () => onComment(slide),
      },
      {
        label: 'Duplicate',
        icon: 'copy-outline',
        onPress: () => onSelect(duplicateSlide(doc, slide)),
      },
      ...listMoveActions(slide.number - 1, slideCount, toIndex =>
        moveSlide(doc, slide.id, toIndex),
      ),
      {
        label: 'Delete slide',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => removeSlide(slide),
      },
    ];
  }

  function listButtons(
    { id: slideId, links, views }: LiveSlide,
    isSelected: boolean,
  ): SlideButton[] {
    const removedLink = links.find(
      (_link, index) => views[index].status === 'removed',
    );
    if (removedLink) {
      return [
        {
          label: 'Link another block',
          icon: 'link-outline',
          onPress: () =>
            setSheet({ kind: 'picker', slideId, linkId: removedLink.id }),
        },
        { label: 'Remove', onPress: () => removeLink(removedLink) },
      ];
    }
    if (links.length === 0) {
      return [
        {
          label: 'Link a block',
          icon: 'link-outline',
          onPress: () => setSheet({ kind: 'picker', slideId }),
        },
      ];
    }
    return isSelected
      ? [
          {
            label: 'Edit blocks',
            icon: 'create-outline',
            onPress: () => setSheet({ kind: 'blocks', slideId }),
          },
          {
            label: 'Present from here',
            onPress: () => startPresenting(slideId),
          },
        ]
      : [];
  }

  return {
    sheet,
    setSheet,
    startPresenting,
    openSource,
    removeLink,
    listMenuActions,
    listButtons,
  };
}

/** The moves that are possible for the entry at `index` of `entryCount`. */
export function listMoveActions(
  index: number,
  entryCount: number,
  moveTo: (toIndex: number) => void,
): MenuAction[] {
  const moves = [
    { label: 'Move up', icon: 'arrow-up-outline', toIndex: index - 1 },
    { label: 'Move down', icon: 'arrow-down-outline', toIndex: index + 1 },
  ] as const;
  return moves
    .filter(({ toIndex }) => toIndex >= 0 && toIndex < entryCount)
    .map(({ label, icon, toIndex }) => ({
      label,
      icon,
      onPress: () => moveTo(toIndex),
    }));
}
