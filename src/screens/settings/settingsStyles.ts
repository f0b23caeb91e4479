import { StyleSheet } from 'react-native';
import {
  CARD_GAP,
  gutters,
  HEADER_FADE_HEIGHT,
  LIST_BOTTOM_PADDING,
} from '../../theme/layout';

export const settingsStyles = StyleSheet.create({
  content: {
    paddingTop: HEADER_FADE_HEIGHT,
    paddingHorizontal: gutters.list,
    paddingBottom: LIST_BOTTOM_PADDING,
  },
  nextCard: { marginTop: CARD_GAP },
  /** Aligns the icons of plain buttons at the end of a row with the other rows' chevrons. */
  rowButtons: { flexDirection: 'row', marginRight: -12 },
});
