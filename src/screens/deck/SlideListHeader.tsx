import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { formatCount } from '../../formatting/formatCount';
import {
  gutters,
  HEADER_FADE_HEIGHT,
  MAX_CONTENT_WIDTH,
} from '../../theme/layout';

interface SlideListHeaderProps {
  slideCount: number;
  onReorder(): void;
  onPresent(): void;
}

export function SlideListHeader({
  slideCount,
  onReorder,
  onPresent,
}: SlideListHeaderProps) {
  // Large text leaves room for the buttons only; each slide shows its number.
  const hasCount = !useIsLargeText();
  return (
    <View style={styles.row}>
      {hasCount && (
        <Text variant="label" color="textSubtle" style={styles.count}>
          {formatCount(slideCount, 'slide')}
        </Text>
      )}
      {slideCount > 1 && (
        <Button label="Reorder" variant="plain" isSmall onPress={onReorder} />
      )}
      <Button
        label="Present"
        icon="play"
        variant="outline"
        isSmall
        onPress={onPresent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: HEADER_FADE_HEIGHT,
    paddingBottom: 8,
    paddingHorizontal: gutters.list,
  },
  count: { flexGrow: 1, paddingLeft: 4 },
});
