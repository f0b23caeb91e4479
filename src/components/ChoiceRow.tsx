import { StyleSheet, View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { radii } from '../theme/layout';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends Omit<ListRowProps, 'trailing' | 'role'> {
  role: 'checkbox' | 'radio' | 'switch';
  isChecked: boolean;
  onPress(): void;
}

/** A row that is one checkbox, radio button or switch. */
export function ChoiceRow({
  role,
  isChecked,
  onPress,
  ...props
}: ChoiceRowProps) {
  const styles = useStyles(createStyles);
  const { triggerHaptic } = useServices();
  const indicator =
    role === 'switch' ? (
      <View style={[styles.track, isChecked && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    ) : (
      <View
        style={[
          styles.box,
          role === 'radio' && styles.circle,
          isChecked && styles.checkedBox,
        ]}
      >
        {isChecked && <Icon name="checkmark" size={16} color="textOnAction" />}
      </View>
    );
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      trailing={indicator}
      onPress={() => {
        triggerHaptic('impactLight');
        onPress();
      }}
      {...props}
    />
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    box: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.checkbox,
      borderWidth: 1.5,
      borderColor: colors.controlBorder,
    },
    circle: { borderRadius: radii.capsule },
    checkedBox: {
      borderColor: colors.actionBackground,
      backgroundColor: colors.actionBackground,
    },
    track: {
      width: 51,
      padding: 2,
      borderRadius: radii.capsule,
      backgroundColor: colors.controlBorder,
    },
    checkedTrack: {
      alignItems: 'flex-end',
      backgroundColor: colors.actionBackground,
    },
    thumb: {
      width: 27,
      height: 27,
      borderRadius: radii.capsule,
      backgroundColor: colors.surface,
    },
  });
}
