import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FREE_PLAN_ITEM_LIMIT } from '#content/limits';
import { usePlanOffers, useStorePlan } from '../../api/billing';
import { useParticipants } from '../../api/participants';
import type { Workspace } from '../../api/types';
import type { UpgradeReason } from '../../billing/showUpgradeSheet';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SkeletonList } from '../../components/Skeleton';
import { useCopyText } from '../../hooks/useCopyText';
import type { PaidPlan, PlanOffer } from '../../services/Billing';
import { QueryLoadError } from '../connection/QueryLoadError';
import { PLAN_NAMES } from './planNames';
import { PlanOption } from './PlanOption';
import { usePurchase } from './usePurchase';

const PAID_PLANS: PaidPlan[] = ['pro', 'team', 'business'];

const INTRODUCTIONS: Record<UpgradeReason, { title: string; message: string }> =
  {
    itemLimit: {
      title: `You’ve used all ${FREE_PLAN_ITEM_LIMIT} items`,
      message:
        'Everything you have stays editable. Upgrade to keep creating, at one price for the whole workspace.',
    },
    adminControls: {
      title: 'Get admin controls',
      message:
        'The Business plan lets you choose admins and decide who can share with guests.',
    },
    browse: {
      title: 'Choose a plan',
      message: 'One price for the whole workspace, however many people join.',
    },
  };

interface UpgradeSheetProps {
  workspace: Workspace;
  reason: UpgradeReason;
  onClose(): void;
}

export function UpgradeSheet({
  workspace,
  reason,
  onClose,
}: UpgradeSheetProps) {
  const copyText = useCopyText();
  const { getParticipant } = useParticipants();
  const { data: offers, isError, refetch } = usePlanOffers();
  const { title, message } = INTRODUCTIONS[reason];
  const higherPlans = PAID_PLANS.slice(
    PAID_PLANS.findIndex(plan => plan === workspace.plan) + 1,
  );
  const plans =
    reason === 'adminControls' ? higherPlans.slice(-1) : higherPlans;

  function copyWorkspaceId() {
    onClose();
    copyText(workspace.id, 'Workspace ID copied');
  }

  function renderInstructions(instructions: string, action?: ReactNode) {
    return (
      <>
        {plans.map(plan => (
          <PlanOption key={plan} plan={plan} />
        ))}
        <Notice
          tone="document"
          icon="information-circle"
          message={instructions}
        />
        <Button label="Got it" onPress={onClose} />
        {action}
      </>
    );
  }

  function renderChoices() {
    if (workspace.role === 'member') {
      return renderInstructions(
        `Ask ${getParticipant(workspace.ownerId).displayName} to upgrade.`,
      );
    }
    if (!offers) {
      return isError ? (
        <QueryLoadError subject="the plans" onRetry={refetch} />
      ) : (
        <SkeletonList rowCount={plans.length} />
      );
    }
    return offers.length === 0 ? (
      renderInstructions(
        `Plans are set by whoever runs your Sheaf server. Ask them to upgrade ${workspace.name}.`,
        <Button
          label="Copy workspace ID"
          variant="plain"
          isSmall
          onPress={copyWorkspaceId}
        />,
      )
    ) : (
      <PurchaseForm
        offers={offers.filter(offer => plans.includes(offer.plan))}
        currentPlan={workspace.plan}
        onClose={onClose}
      />
    );
  }

  return (
    <BottomSheet title={title} message={message} onClose={onClose}>
      {renderChoices()}
    </BottomSheet>
  );
}

interface PurchaseFormProps {
  offers: PlanOffer[];
  currentPlan: Workspace['plan'];
  onClose(): void;
}

function PurchaseForm({ offers, currentPlan, onClose }: PurchaseFormProps) {
  const [selectedPlan, setSelectedPlan] = useState(offers.at(0)?.plan);
  const storePlan = useStorePlan() ?? 'free';
  const { mutate, isPending, variables: request } = usePurchase(onClose);
  return (
    <>
      <View role="radiogroup" aria-label="Plan" style={styles.options}>
        {offers.map(offer => (
          <PlanOption
            key={offer.plan}
            {...offer}
            isSelected={offer.plan === selectedPlan}
            onSelect={() => setSelectedPlan(offer.plan)}
          />
        ))}
      </View>
      {!isPending && storePlan !== 'free' && storePlan !== currentPlan && (
        <Notice
          tone="document"
          icon="information-circle"
          message={`You already pay for ${PLAN_NAMES[storePlan]}. If that’s for this workspace, tap Restore purchase.`}
        />
      )}
      {selectedPlan && (
        <Button
          label={`Upgrade to ${PLAN_NAMES[selectedPlan]}`}
          isPending={isPending && request !== 'restore'}
          isDisabled={isPending && request === 'restore'}
          onPress={() => mutate(selectedPlan)}
        />
      )}
      <View style={styles.secondaryActions}>
        <Button label="Not now" variant="plain" isSmall onPress={onClose} />
        <Button
          label="Restore purchase"
          variant="plain"
          isSmall
          isPending={isPending && request === 'restore'}
          isDisabled={isPending && request !== 'restore'}
          onPress={() => mutate('restore')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
  secondaryActions: {
    marginTop: -4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
  },
});
