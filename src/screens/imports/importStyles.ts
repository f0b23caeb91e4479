import { StyleSheet } from 'react-native';
import { CARD_GAP, gutters, HEADER_FADE_HEIGHT } from '../../theme/layout';

export const importStyles = StyleSheet.create({
  content: {
    paddingTop: HEADER_FADE_HEIGHT,
    paddingHorizontal: gutters.list,
    paddingBottom: 24,
  },
  progressContent: { flexGrow: 1, paddingBottom: 0 },
  bottomNote: { marginTop: 'auto', paddingTop: CARD_GAP },
  stack: { gap: CARD_GAP },
  footnote: { paddingTop: 10, paddingHorizontal: 4 },
});
