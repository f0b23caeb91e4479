import { StyleSheet, View } from 'react-native';
import { usePlanOffers, useUsage } from '../../api/billing';
import type { Workspace } from '../../api/types';
import { showUpgradeSheet } from '../../billing/showUpgradeSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatCount } from '../../formatting/formatCount';
import { radii } from '../../theme/layout';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { PLAN_NAMES } from '../workspaces/planNames';
import { usePurchase } from '../workspaces/usePurchase';

export function PlanCard({
  workspace: { plan, docLimit },
}: {
  workspace: Workspace;
}) {
  const styles = useStyles(createStyles);
  const itemCount = useUsage().data?.itemCount;
  const hasStore = Boolean(usePlanOffers().data?.length);
  const purchase = usePurchase();
  return (
    <Card>
      <View style={[styles.content, hasStore && styles.contentWithRestore]}>
        <View style={styles.header}>
          <Text variant="title" role="heading">
            {PLAN_NAMES[plan]} plan
          </Text>
          {itemCount !== undefined && (
            <Text variant="secondary" color="textMetadata">
              {docLimit === null
                ? `${formatCount(itemCount, 'item')}, no limit`
                : `${itemCount} of ${docLimit} items`}
            </Text>
          )}
        </View>
        {docLimit !== null && (
          <UsageBar itemCount={itemCount ?? 0} itemLimit={docLimit} />
        )}
        <Text variant="secondary" color="textMetadata">
          One price for the whole workspace, however many people join.
        </Text>
        <View>
          {plan !== 'business' && (
            <Button
              label="Upgrade"
              onPress={() => showUpgradeSheet('browse')}
            />
          )}
          {hasStore && (
            <Button
              label="Restore purchase"
              variant="plain"
              isSmall
              isPending={purchase.isPending}
              onPress={() => purchase.mutate('restore')}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

function UsageBar({
  itemCount,
  itemLimit,
}: {
  itemCount: number;
  itemLimit: number;
}) {
  const styles = useStyles(createStyles);
  const usedCount = Math.min(itemCount, itemLimit);
  return (
    <View
      role="progressbar"
      aria-label="Items used"
      aria-valuemin={0}
      aria-valuemax={itemLimit}
      aria-valuenow={usedCount}
      style={styles.track}
    >
      <View
        style={[
          styles.bar,
          usedCount === itemLimit && styles.fullBar,
          { width: `${(100 * usedCount) / itemLimit}%` },
        ]}
      />
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    content: { padding: 16, gap: 12 },
    contentWithRestore: { paddingBottom: 4 },
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: 8,
    },
    track: {
      borderRadius: radii.capsule,
      backgroundColor: colors.selectedFill,
    },
    bar: {
      height: 8,
      borderRadius: radii.capsule,
      backgroundColor: colors.actionBackground,
    },
    fullBar: { backgroundColor: colors.error },
  });
}
