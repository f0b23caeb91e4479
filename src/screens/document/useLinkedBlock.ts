import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useObservableValue } from '../../sync/ObservableValue';
import type { EditorBridge } from './EditorBridge';

/** Scrolls to the block that a search result or a notification names. */
export function useLinkedBlock(
  bridge: EditorBridge,
  blockId: string | undefined,
): void {
  const navigation = useNavigation();
  const isPageLoaded = useObservableValue(bridge.pageLoadCount) > 0;
  useEffect(() => {
    if (isPageLoaded && blockId) {
      bridge.sendMessage({ type: 'revealBlock', blockId });
      // Cleared, so that a second link to the same block scrolls again.
      navigation.dispatch(CommonActions.setParams({ anchorId: undefined }));
    }
  }, [bridge, navigation, isPageLoaded, blockId]);
}
