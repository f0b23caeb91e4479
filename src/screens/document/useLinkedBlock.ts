import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { EditorBridge } from './EditorBridge';

/** Scrolls to the block that a search result or a notification names. */
export function useLinkedBlock(
  bridge: EditorBridge,
  blockId: string | undefined,
): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!blockId) {
      return undefined;
    }
    return bridge.runOnEachLoad(() => {
      bridge.sendMessage({ type: 'revealBlock', blockId });
      // Cleared, so that a second link to the same block scrolls again.
      navigation.dispatch(CommonActions.setParams({ anchorId: undefined }));
    });
  }, [bridge, navigation, blockId]);
}
