import { StyleSheet, Text } from 'react-native';
import type { Schemas } from '../../api/types';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { fonts } from '../../theme/typography';

/** Goes inside a Text, whose size it inherits. */
export function Highlights({ parts }: { parts: Schemas['HighlightedText'] }) {
  const styles = useStyles(createStyles);
  return parts.map(({ text, isMatch }, index) => (
    <Text key={index} style={isMatch && styles.match}>
      {text}
    </Text>
  ));
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    match: {
      fontFamily: fonts.semiBold,
      color: colors.text,
      backgroundColor: colors.warningFill,
    },
  });
}
