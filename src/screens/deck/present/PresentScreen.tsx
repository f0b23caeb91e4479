import type { StaticScreenProps } from '@react-navigation/native';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useItem } from '../../../api/items';
import type { Item } from '../../../api/types';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { SkeletonPage } from '../../../components/Skeleton';
import { useDismissHandler } from '../../../components/useDismissHandler';
import { useGoBack } from '../../../hooks/useGoBack';
import { useSuppressConnectionProblem } from '../../../session/connectionHooks';
import { useObservableValue } from '../../../sync/ObservableValue';
import type { Replica } from '../../../sync/Replica';
import { useReplica } from '../../../sync/useReplica';
import { useTheme } from '../../../theme/ThemeProvider';
import { useDeck } from '../live/useDeck';
import { EMPTY_LINK_TEXTS } from '../slide/linkView';
import { PRESENTATION_ID, SlidePager } from './SlidePager';

type PresentParams = {
  itemId: string;
  /** The first slide to show. */
  slideId?: string;
};

export function PresentScreen({
  route: { params },
}: StaticScreenProps<PresentParams>) {
  const goBack = useGoBack();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const replica = useReplica(params.itemId);
  const { data: deck } = useItem(params.itemId);
  useDismissHandler(goBack);
  useSuppressConnectionProblem();
  return (
    <View
      id={PRESENTATION_ID}
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <StatusBar hidden />
      {replica && (
        <Presentation
          key={replica.doc.guid}
          deck={deck}
          replica={replica}
          initialSlideId={params.slideId}
        />
      )}
      <View
        style={[
          styles.close,
          { top: insets.top + 12, right: Math.max(insets.right - 36, 12) },
        ]}
      >
        <IconButton icon="close" label="Stop presenting" onPress={goBack} />
      </View>
    </View>
  );
}

function Presentation({
  deck,
  replica,
  initialSlideId,
}: {
  deck: Item | undefined;
  replica: Replica;
  initialSlideId?: string;
}) {
  const loadStatus = useObservableValue(replica.loadStatus);
  const slides = useDeck(replica.itemId, replica.doc);
  if (loadStatus === 'unavailable' || loadStatus === 'failed') {
    return (
      <EmptyState
        {...EMPTY_LINK_TEXTS[
          loadStatus === 'failed' ? 'not_cached' : 'no_access'
        ]}
      />
    );
  }
  if (!deck || loadStatus === 'loading') {
    return <SkeletonPage />;
  }
  return slides.length > 0 ? (
    <SlidePager deck={deck} slides={slides} initialSlideId={initialSlideId} />
  ) : (
    <EmptyState
      icon="easel-outline"
      tone="deck"
      title="No slides yet"
      message="Add a slide, then present."
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  close: { position: 'absolute' },
});
