import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../components/Skeleton';
import { gutters } from '../../theme/layout';
import { MESSAGE_AVATAR_SIZE } from '../conversation/MessageLayout';

const BODY_WIDTHS = ['84%', '58%', '92%', '44%'] as const;

export function MessageSkeletons() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.list}
    >
      {BODY_WIDTHS.map((width, rowIndex) => (
        <View key={width} style={styles.row}>
          <Skeleton
            width={MESSAGE_AVATAR_SIZE}
            height={MESSAGE_AVATAR_SIZE}
            rowIndex={rowIndex}
          />
          <View style={styles.labels}>
            <Skeleton width={110} height={12} rowIndex={rowIndex} />
            <Skeleton width={width} rowIndex={rowIndex} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, justifyContent: 'flex-end', padding: gutters.list, gap: 24 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  labels: { flex: 1, gap: 8 },
});
