import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** Spreads its keys over the width, and scrolls sideways when they do not fit. */
export function KeyRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.keys}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  keys: {
    flexGrow: 1,
    justifyContent: 'space-between',
    alignItems: 'center',
    padding: 2,
  },
});
