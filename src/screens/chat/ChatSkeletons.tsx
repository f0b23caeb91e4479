import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Skeleton } from '../../components/Skeleton';
import { gutters, radii } from '../../theme/layout';
import { MESSAGE_AVATAR_SIZE } from '../conversation/MessageLayout';
import { ROOM_TILE_SIZE } from './RoomRow';

const BODY_WIDTHS = ['84%', '58%', '92%', '44%'] as const;

export function RoomSkeletons() {
  return (
    <SkeletonRows
      tileSize={ROOM_TILE_SIZE}
      tileRadius={radii.tile}
      style={styles.rooms}
    />
  );
}

export function MessageSkeletons() {
  return (
    <SkeletonRows
      tileSize={MESSAGE_AVATAR_SIZE}
      tileRadius={radii.capsule}
      style={styles.messages}
    />
  );
}

function SkeletonRows({
  tileSize,
  tileRadius,
  style,
}: {
  tileSize: number;
  tileRadius: number;
  style: ViewStyle;
}) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={style}>
      {BODY_WIDTHS.map((width, rowIndex) => (
        <View key={width} style={styles.row}>
          <Skeleton
            width={tileSize}
            height={tileSize}
            radius={tileRadius}
            rowIndex={rowIndex}
          />
          <View style={styles.labels}>
            <Skeleton width={110} rowIndex={rowIndex} />
            <Skeleton width={width} height={12} rowIndex={rowIndex} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rooms: { paddingHorizontal: 4 },
  messages: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: gutters.list,
  },
  row: {
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  labels: { flex: 1, gap: 8 },
});
