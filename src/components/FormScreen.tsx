import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { CARD_GAP, gutters, MAX_FORM_WIDTH } from '../theme/layout';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { Text } from './Text';
import { useBottomInset } from './useBottomInset';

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
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen header={<ScreenHeader onBack={onBack} />}>
        <ScrollView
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
        </ScrollView>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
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
