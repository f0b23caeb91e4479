import type { StaticScreenProps } from '@react-navigation/native';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useItem } from '../../../api/items';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { useDismissHandler } from '../../../components/useDismissHandler';
import { useGoBack } from '../../../hooks/useGoBack';
import { useSuppressConnectionProblem } from '../../../session/connectionHooks';
import { useObservableValue } from '../../../sync/ObservableValue';
import type { Replica } from '../../../sync/Replica';
import { useReplica } from '../../../sync/useReplica';
import { useTheme } from '../../../theme/ThemeProvider';
import { ItemLoadState } from '../../item/ItemLoadState';
import { useDeck } from '../live/useDeck';
import { PRESENTATION_ID, SlidePager } from './SlidePager';

const CLOSE_BUTTON_MARGIN = 12;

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
          replica={replica}
          initialSlideId={params.slideId}
        />
      )}
      <View
        style={[
          styles.close,
          {
            top: insets.top + CLOSE_BUTTON_MARGIN,
            right: Math.max(insets.right, CLOSE_BUTTON_MARGIN),
          },
        ]}
      >
        <IconButton icon="close" label="Stop presenting" onPress={goBack} />
      </View>
    </View>
  );
}

function Presentation({
  replica,
  initialSlideId,
}: {
  replica: Replica;
  initialSlideId?: string;
}) {
  const itemQuery = useItem(replica.itemId);
  const deck = itemQuery.data;
  const loadStatus = useObservableValue(replica.loadStatus);
  const slides = useDeck(replica.itemId, replica.doc);
  if (!deck || loadStatus !== 'ready') {
    return <ItemLoadState replica={replica} itemQuery={itemQuery} />;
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
