import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { PaidPlan } from '../../services/Billing';
import { radii } from '../../theme/layout';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { PLAN_NAMES } from './planNames';

const PLAN_DESCRIPTIONS: Record<PaidPlan, string> = {
  pro: 'Unlimited items, 10 GB images',
  team: 'Unlimited items, 50 GB images',
  business: 'Team, plus admin controls',
};

interface PlanOptionProps {
  plan: PaidPlan;
  price?: string;
  isSelected?: boolean;
  /** Without it the plan is only described. */
  onSelect?(): void;
}

export function PlanOption({
  plan,
  price,
  isSelected,
  onSelect,
}: PlanOptionProps) {
  const styles = useStyles(createStyles);
  const labels = (
    <View style={styles.labels}>
      <View style={styles.titleRow}>
        <Text variant="button">{PLAN_NAMES[plan]}</Text>
        {price && (
          <Text variant="button">
            {price}
            <Text variant="secondary" color="textMetadata">
              /mo
            </Text>
          </Text>
        )}
      </View>
      <Text variant="secondary" color="textMetadata">
        {PLAN_DESCRIPTIONS[plan]}
      </Text>
    </View>
  );
  if (!onSelect) {
    return <View style={styles.option}>{labels}</View>;
  }
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={({ pressed }) => [
        styles.option,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        color={isSelected ? 'actionBackground' : 'controlBorder'}
      />
      {labels}
    </Pressable>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    option: {
      minHeight: 68,
      paddingHorizontal: 14,
      paddingVertical: 10,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      borderWidth: 2,
      borderRadius: radii.card,
      borderCurve: 'continuous',
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.actionBackground },
    pressed: { backgroundColor: colors.controlFill },
    labels: { flex: 1 },
    titleRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: 8,
    },
  });
}
