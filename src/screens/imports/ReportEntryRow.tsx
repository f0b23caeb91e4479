import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import type { ReportEntry } from '../../api/imports';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { IconTile } from '../../components/Tile';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { EntryTile } from './EntryTile';
import { isOverPlanLimit } from './reportRows';

/** Unlike ListRow, it never shortens the reason. */
export function ReportEntryRow({ entry }: { entry: ReportEntry }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { title, path, type, status, reason, itemId, roomId } = entry;
  const canOpen = Boolean(itemId ?? roomId);

  function openEntry() {
    if (itemId) {
      navigation.navigate('Item', { itemId });
    } else if (roomId) {
      navigation.navigate('Room', { roomId });
    }
  }

  const content = (
    <>
      <View style={styles.tile}>
        {status === 'failed' ? (
          <IconTile icon="alert-circle" tone="error" />
        ) : (
          <EntryTile type={type} />
        )}
      </View>
      <View style={styles.body}>
        <View style={styles.labels}>
          <Text variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          {reason && !isOverPlanLimit(entry) && (
            <Text variant="secondary" color="textMetadata">
              {reason}
            </Text>
          )}
          {status === 'failed' && (
            <Text variant="caption" color="textMetadata" numberOfLines={2}>
              {path}
            </Text>
          )}
        </View>
        {canOpen && (
          <Icon name="chevron-forward" size={20} color="controlBorder" />
        )}
      </View>
    </>
  );
  return canOpen ? (
    <Pressable
      role="button"
      onPress={openEntry}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row', gap: 12, paddingLeft: 16 },
    pressed: { backgroundColor: colors.controlFill },
    tile: { paddingVertical: 12 },
    body: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingRight: 16,
      borderTopWidth: 1,
      borderTopColor: colors.separator,
    },
    labels: { flex: 1, paddingVertical: 10, gap: 2 },
  });
}
