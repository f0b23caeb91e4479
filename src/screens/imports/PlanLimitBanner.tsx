import { StyleSheet, View } from 'react-native';
import { FREE_PLAN_ITEM_LIMIT } from '#content/limits';
import { showUpgradeSheet } from '../../billing/showUpgradeSheet';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { formatCount } from '../../formatting/formatCount';
import { useCurrentWorkspace } from '../../hooks/useCurrentWorkspace';
import { radii } from '../../theme/layout';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { fonts } from '../../theme/typography';

export function PlanLimitBanner({
  skippedCount,
  onImportAgain,
}: {
  skippedCount: number;
  onImportAgain(): void;
}) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const isFreePlan = (useCurrentWorkspace()?.plan ?? 'free') === 'free';
  return (
    <View style={[styles.banner, !isLargeText && styles.row]}>
      <Text variant="secondary" color="warning" style={styles.message}>
        {isFreePlan
          ? `The Free plan holds ${FREE_PLAN_ITEM_LIMIT} items, so ${formatCount(skippedCount, 'was', 'were')} skipped.`
          : `Your plan now has room for the ${formatCount(skippedCount, 'skipped item')}.`}
      </Text>
      <Button
        label={isFreePlan ? 'Upgrade' : 'Import again'}
        isSmall
        onPress={
          isFreePlan ? () => showUpgradeSheet('itemLimit') : onImportAgain
        }
      />
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: 10,
      paddingRight: 10,
    },
    banner: {
      gap: 12,
      padding: 16,
      borderRadius: radii.card,
      borderCurve: 'continuous',
      backgroundColor: colors.warningFill,
    },
    message: { flexGrow: 1, flexShrink: 1, fontFamily: fonts.medium },
  });
}
