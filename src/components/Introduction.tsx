import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Tone } from '../theme/colors';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface IntroductionProps extends Pick<ViewProps, 'role' | 'style'> {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** The centred heading of a screen that has more content below it. Large text leaves out the illustration. */
export function Introduction({
  icon,
  tone,
  title,
  message,
  role,
  style,
}: IntroductionProps) {
  const isLargeText = useIsLargeText();
  return (
    <View role={role} style={[styles.introduction, style]}>
      {!isLargeText && <Illustration icon={icon} tone={tone} />}
      <Text variant="title" role="heading" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textMetadata" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: {
    maxWidth: 320,
    alignSelf: 'center',
    alignItems: 'center',
    gap: 8,
  },
  title: { paddingTop: 8 },
});
