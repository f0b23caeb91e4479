import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { getSourceKey, type LinkSource } from '#content/deck/link-source';
import { listLinkableBlocks } from '#content/deck/linkable-blocks';
import { readBlocks } from '#content/document/blocks';
import { useItem } from '../../../api/items';
import { CardSegment } from '../../../components/Card';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { ItemTile } from '../../../components/Tile';
import { useObservableValue } from '../../../sync/ObservableValue';
import type { Replica } from '../../../sync/Replica';
import { useReplica } from '../../../sync/useReplica';
import { gutters } from '../../../theme/layout';
import { useDocValue } from '../live/useDocValue';
import { useLinkViews } from '../live/useLinkViews';
import { describeLink, EMPTY_LINK_TEXTS } from '../slide/linkView';
import { LinkTile } from './LinkTile';

const EMPTY_TEXTS = {
  loading: EMPTY_LINK_TEXTS.loading,
  ready: { title: 'Nothing to link yet', message: 'This doc is empty.' },
  failed: EMPTY_LINK_TEXTS.not_cached,
  unavailable: EMPTY_LINK_TEXTS.no_access,
};

interface BlockChoicesProps {
  deckId: string;
  itemId: string;
  /** The choices when the item is a sheet. */
  pickedRanges: LinkSource[];
  checkedKeys: string[];
  role: 'checkbox' | 'radio';
  onToggle(source: LinkSource): void;
  onChangeItem(): void;
}

/** The blocks of one item that a slide can link to. */
export function BlockChoices(props: BlockChoicesProps) {
  const replica = useReplica(props.itemId);
  return replica ? (
    <ChoiceList {...props} replica={replica} />
  ) : (
    <View style={styles.list} />
  );
}

function ChoiceList({
  deckId,
  itemId,
  replica,
  pickedRanges,
  checkedKeys,
  role,
  onToggle,
  onChangeItem,
}: BlockChoicesProps & { replica: Replica }) {
  const { data: item } = useItem(itemId);
  const loadStatus = useObservableValue(replica.loadStatus);
  const blocks = useDocValue(replica.doc, readBlocks);
  const linkableBlocks =
    loadStatus === 'ready' ? listLinkableBlocks(itemId, blocks) : [];
  const sources = [
    ...linkableBlocks.map(({ source }) => source),
    ...pickedRanges,
  ];
  const getLinkView = useLinkViews(deckId, sources);

  function renderChoice({
    item: source,
    index,
  }: {
    item: LinkSource;
    index: number;
  }) {
    const view = getLinkView(source);
    const { title, kind } = describeLink(view);
    return (
      <CardSegment isFirst={false} isLast={index === sources.length - 1}>
        <ChoiceRow
          role={role}
          title={title}
          subtitle={view.rangeName ? `${kind} · ${view.rangeName}` : kind}
          leading={<LinkTile view={view} />}
          isChecked={checkedKeys.includes(getSourceKey(source))}
          onPress={() => onToggle(source)}
        />
      </CardSegment>
    );
  }

  return (
    <BottomSheetFlatList<LinkSource>
      data={sources}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={renderChoice}
      ListHeaderComponent={
        <CardSegment isFirst isLast={false}>
          <ListRow
            title={item?.title ?? 'Doc'}
            leading={<ItemTile type={item?.type ?? 'doc'} />}
            trailing={
              <Text variant="label" color="textSubtle">
                Change
              </Text>
            }
            minHeight={60}
            onPress={onChangeItem}
          />
        </CardSegment>
      }
      ListEmptyComponent={
        <CardSegment isFirst={false} isLast>
          <ListRow
            title={EMPTY_TEXTS[loadStatus].title}
            subtitle={EMPTY_TEXTS[loadStatus].message}
          />
        </CardSegment>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: gutters.list },
});
