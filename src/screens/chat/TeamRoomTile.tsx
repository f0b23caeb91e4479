import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';

export function TeamRoomTile({ size = 40 }: { size?: number }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View
      aria-hidden
      style={[styles.tile, shape, { backgroundColor: colors.selectedFill }]}
    >
      <Text variant="heading" color="textSubtle" allowFontScaling={false}>
        #
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderCurve: 'continuous',
  },
});
