import { StyleSheet } from 'react-native';
import { CARD_GAP, gutters } from '../../theme/layout';

export const importStyles = StyleSheet.create({
  content: {
    paddingTop: 4,
    paddingHorizontal: gutters.list,
    paddingBottom: 24,
  },
  stack: { gap: CARD_GAP },
  introduction: {
    alignItems: 'center',
    paddingBottom: 24,
    paddingHorizontal: 16,
    gap: 8,
  },
  footnote: { paddingTop: 10, paddingHorizontal: 4 },
});
