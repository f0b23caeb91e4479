import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';

/** Control+K, or Command+K on a Mac, opens Search. */
export function useSearchShortcut(isEnabled: boolean): void {
  const navigation = useNavigation();
  const { hardwareKeyboard } = useServices();
  useEffect(
    () =>
      hardwareKeyboard?.addListener({
        scopeId: 'root',
        onKeyPress({ key, hasCommand }) {
          const isShortcut = isEnabled && hasCommand && key === 'k';
          if (isShortcut) {
            navigation.navigate('Tabs', { screen: 'Search' }, { pop: true });
          }
          return isShortcut;
        },
        onCopy: () => undefined,
        onPaste: () => false,
      }),
    [hardwareKeyboard, navigation, isEnabled],
  );
}
