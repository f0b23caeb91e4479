import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getSourceKey, type LinkSource } from '#content/deck/link-source';
import type { SlideBlockLink } from '#content/deck/slides';
import type { Item } from '../../../api/types';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { CARD_GAP, gutters } from '../../../theme/layout';
import { ItemPickerSheet } from '../../home/ItemPickerSheet';
import { RangePickerSheet } from '../../sheet/live/RangePickerSheet';
import { DeckSlide } from '../DeckSlide';
import type { LiveSlide } from '../live/useDeck';
import { useLinkViews } from '../live/useLinkViews';
import { SLIDE_ASPECT_RATIO } from '../slide/SlideView';
import { BlockChoices } from './BlockChoices';

/** Of the window's height. The rest is for the choices. */
const MAX_PREVIEW_HEIGHT_RATIO = 0.25;
const SOURCE_TYPES: Item['type'][] = ['doc', 'sheet'];
const EMPTY_TEXTS = {
  title: 'Nothing to link yet',
  message: 'Write a doc first.',
};

interface BlockPickerProps {
  deck: Item;
  /** Undefined for a new slide. */
  slide: LiveSlide | undefined;
  /** With it, one source is chosen instead of several. */
  replacedLink: SlideBlockLink | undefined;
  /** The document whose blocks are offered first. */
  initialItemId: string | undefined;
  onSave(sources: LinkSource[]): void;
  onClose(): void;
}

type PickerStep =
  { kind: 'item' } | { kind: 'range'; sheetId: string } | { kind: 'blocks' };

function omitSource(sources: LinkSource[], source: LinkSource): LinkSource[] {
  return sources.filter(other => getSourceKey(other) !== getSourceKey(source));
}

/** Chooses a doc and its blocks, or a sheet and a range, under a preview of the slide. */
export function BlockPicker({
  deck,
  slide,
  replacedLink,
  initialItemId,
  onSave,
  onClose,
}: BlockPickerProps) {
  const [itemId, setItemId] = useState(initialItemId);
  const [step, setStep] = useState<PickerStep>({
    kind: initialItemId ? 'blocks' : 'item',
  });
  const [sources, setSources] = useState<LinkSource[]>([]);
  const [pickedRanges, setPickedRanges] = useState<LinkSource[]>([]);
  const maxPreviewWidth =
    useWindowDimensions().height *
    MAX_PREVIEW_HEIGHT_RATIO *
    SLIDE_ASPECT_RATIO;
  const getLinkView = useLinkViews(deck.id, sources);

  function toggleSource(source: LinkSource) {
    const otherSources = omitSource(sources, source);
    const isAdded = otherSources.length === sources.length;
    setSources(
      replacedLink ? [source] : isAdded ? [...sources, source] : otherSources,
    );
  }

  function showBlocks(sourceItemId: string) {
    setItemId(sourceItemId);
    setStep({ kind: 'blocks' });
  }

  function addRange(range: LinkSource) {
    const addOnce = (list: LinkSource[]) => [...omitSource(list, range), range];
    setPickedRanges(addOnce);
    setSources(replacedLink ? [range] : addOnce);
    showBlocks(range.itemId);
  }

  if (step.kind === 'range') {
    return (
      <RangePickerSheet
        itemId={step.sheetId}
        onSelect={addRange}
        onClose={() => setStep({ kind: 'item' })}
      />
    );
  }
  if (step.kind === 'item' || !itemId) {
    return (
      <ItemPickerSheet
        title="Choose a doc or sheet"
        includedTypes={SOURCE_TYPES}
        emptyTexts={EMPTY_TEXTS}
        onSelect={({ id, type }) =>
          type === 'sheet'
            ? setStep({ kind: 'range', sheetId: id })
            : showBlocks(id)
        }
        onClose={itemId ? () => showBlocks(itemId) : onClose}
      />
    );
  }

  const chosenViews = sources.map(getLinkView);
  const slideViews = slide?.views ?? [];
  const previewViews = replacedLink
    ? slideViews.map((view, index) =>
        slide?.links[index] === replacedLink ? (chosenViews[0] ?? view) : view,
      )
    : [...slideViews, ...chosenViews];
  const saveLabel = replacedLink
    ? 'Use this block'
    : slide
      ? `Add to slide ${slide.number}`
      : 'Add slide';
  return (
    <BottomSheet
      title="Link a block"
      subtitle="It updates when the source changes"
      height="92%"
      onClose={onClose}
    >
      <View role="group" aria-label="Preview" style={styles.preview}>
        <DeckSlide
          deck={deck}
          views={previewViews}
          style={{ maxWidth: maxPreviewWidth }}
        />
      </View>
      <BlockChoices
        key={itemId}
        deckId={deck.id}
        itemId={itemId}
        pickedRanges={pickedRanges.filter(range => range.itemId === itemId)}
        checkedKeys={sources.map(getSourceKey)}
        role={replacedLink ? 'radio' : 'checkbox'}
        onToggle={toggleSource}
        onChangeItem={() => setStep({ kind: 'item' })}
      />
      <ScreenFooter>
        <Button
          label={saveLabel}
          isDisabled={sources.length === 0}
          onPress={() => onSave(sources)}
        />
      </ScreenFooter>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    paddingTop: 1,
    paddingHorizontal: gutters.list,
    paddingBottom: CARD_GAP,
  },
});
