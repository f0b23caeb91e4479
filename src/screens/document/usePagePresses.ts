import { StackActions, useNavigation } from '@react-navigation/native';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useServices } from '../../services/ServicesContext';
import { usePageMessage } from './bridgeHooks';
import type { EditorBridge } from './EditorBridge';

/** Answers presses on the page's links, item mentions and checkboxes. */
export function usePagePresses(bridge: EditorBridge): void {
  const navigation = useNavigation();
  const { triggerHaptic } = useServices();
  const openLink = useOpenLink();
  usePageMessage(bridge, 'linkPress', ({ href }) => openLink(href));
  usePageMessage(bridge, 'itemPress', ({ itemId }) =>
    navigation.dispatch(StackActions.push('Item', { itemId })),
  );
  usePageMessage(bridge, 'taskToggle', () => triggerHaptic('impactLight'));
}
