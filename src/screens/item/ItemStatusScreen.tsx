import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useGoBack } from '../../hooks/useGoBack';
import { MAX_CONTENT_WIDTH } from '../../theme/layout';

/** An item's screen before its editor can be shown. */
export function ItemStatusScreen({ children }: { children: ReactNode }) {
  const goBack = useGoBack();
  return (
    <Screen
      background="surfaceEditor"
      isFullWidth
      header={<ScreenHeader onBack={goBack} />}
    >
      <View style={styles.content}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
});
