import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { CARD_GAP, gutters, MAX_FORM_WIDTH } from '../theme/layout';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { Text } from './Text';
import { useBottomInset } from './useBottomInset';

/** Keeps the rest of the focused field, and the error or button under it, above the keyboard. */
const CARET_KEYBOARD_GAP = 88;

interface FormScreenProps {
  title: string;
  description: ReactNode;
  illustration?: ReactNode;
  onBack?(): void;
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

export function FormScreen({
  title,
  description,
  illustration,
  onBack,
  children,
  footer,
}: FormScreenProps) {
  const paddingBottom = useBottomInset();
  return (
    <Screen header={<ScreenHeader onBack={onBack} />}>
      <KeyboardAwareScrollView
        mode="layout"
        bottomOffset={CARET_KEYBOARD_GAP}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {illustration}
        <View style={styles.introduction}>
          <Text variant="largeTitle" role="heading">
            {title}
          </Text>
          <Text color="textMetadata">{description}</Text>
        </View>
        {children}
        <View style={styles.footer}>{footer}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    paddingTop: 24,
    paddingHorizontal: gutters.form,
    gap: CARD_GAP,
  },
  introduction: { gap: 8, paddingBottom: 12 },
  footer: { flexGrow: 1, justifyContent: 'flex-end', gap: CARD_GAP },
});
