import { View } from 'react-native';
import { useThreads } from '../../api/comments';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { RecyclingList } from '../../lists/RecyclingList';
import type { CommentAnchor, ItemEditorProps } from '../item/itemEditor';
import { ItemFrame } from '../item/ItemFrame';
import { useItemToolbarClearance } from '../item/ItemToolbar';
import { useItemPanel } from '../item/useItemPanel';
import { type LiveSlide, useDeck } from './live/useDeck';
import { DeckSheets } from './sheets/DeckSheets';
import { SlideListHeader } from './SlideListHeader';
import { SlideRow } from './SlideRow';
import { useSlideActions } from './useSlideActions';
import { useSlideSelection } from './useSlideSelection';

/** The quote is the slide's number, because a reader of the thread may have no access to its text. */
function createCommentAnchor({ id, number }: LiveSlide): CommentAnchor {
  return { anchorBlockId: id, quote: `Slide ${number}` };
}

export function DeckEditor(props: ItemEditorProps) {
  const { item: deck, replica, params } = props;
  const panel = useItemPanel(params);
  const toolbarClearance = useItemToolbarClearance();
  const slides = useDeck(deck.id, replica.doc);
  const { data: threads = [] } = useThreads(deck.id);
  const { listProps, selectedSlide, revealSlide, toggleSlide } =
    useSlideSelection(
      slides,
      params.anchorId,
      threads.find(thread => thread.id === panel.activeThreadId)?.anchorBlockId,
    );
  const actions = useSlideActions({
    deckId: deck.id,
    doc: replica.doc,
    slideCount: slides.length,
    onSelect: revealSlide,
    onComment: slide => {
      revealSlide(slide.id);
      panel.startThread(createCommentAnchor(slide));
    },
  });
  const hasSlides = slides.length > 0;
  const openPicker = () => actions.setSheet({ kind: 'picker' });
  const startPresenting = () => actions.startPresenting();

  function renderSlide({ item: slide }: { item: LiveSlide }) {
    const openThreads = threads.filter(
      thread => thread.anchorBlockId === slide.id && !thread.resolved,
    );
    const isSelected = slide === selectedSlide;
    return (
      <SlideRow
        deck={deck}
        slide={slide}
        isSelected={isSelected}
        threadCount={openThreads.length}
        menuActions={actions.listMenuActions(slide)}
        buttons={actions.listButtons(slide, isSelected)}
        onPress={() => toggleSlide(slide.id)}
        onOpenThreads={() => panel.openThread(openThreads[0].id)}
      />
    );
  }

  return (
    <ItemFrame
      {...props}
      panel={panel}
      background="background"
      hasHeaderTitle
      headerActions={
        <IconButton icon="add" label="New slide" onPress={openPicker} />
      }
      menuActions={
        hasSlides
          ? [
              {
                label: 'Present',
                icon: 'play-outline',
                onPress: startPresenting,
              },
            ]
          : []
      }
      getCommentAnchor={() =>
        selectedSlide && createCommentAnchor(selectedSlide)
      }
    >
      {hasSlides ? (
        <RecyclingList
          {...listProps}
          data={slides}
          keyExtractor={slide => slide.id}
          renderItem={renderSlide}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <SlideListHeader
              slideCount={slides.length}
              onReorder={() => actions.setSheet({ kind: 'reorder' })}
              onPresent={startPresenting}
            />
          }
          ListFooterComponent={<View style={{ height: toolbarClearance }} />}
        />
      ) : (
        <EmptyState
          icon="easel-outline"
          tone="deck"
          title="No slides yet"
          message="Build slides from your docs, and the figures stay in step."
        >
          <Button label="Add slide" icon="add" onPress={openPicker} />
        </EmptyState>
      )}
      <DeckSheets
        deck={deck}
        doc={replica.doc}
        slides={slides}
        selectedSlide={selectedSlide}
        actions={actions}
        onSlideAdded={revealSlide}
      />
    </ItemFrame>
  );
}
