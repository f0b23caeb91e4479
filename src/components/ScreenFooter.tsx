import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gutters } from '../theme/layout';
import { useBottomInset } from './useBottomInset';

/** The buttons at the bottom of a screen. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const paddingBottom = useBottomInset();
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { paddingTop: 12, paddingHorizontal: gutters.list, gap: 10 },
});
