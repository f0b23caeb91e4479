import { useMutation } from '@tanstack/react-query';
import { useSubmitReceipt } from '../../api/billing';
import { hasErrorReason } from '../../api/errors';
import { showToast } from '../../components/Toast';
import type { PaidPlan } from '../../services/Billing';
import { useServices } from '../../services/ServicesContext';
import { PLAN_NAMES } from './planNames';

/** Buys a plan or restores one, has the server verify the receipt, and reports the outcome in a toast. */
export function usePurchase(onPlanChanged?: () => void) {
  const { billing } = useServices();
  const submitReceipt = useSubmitReceipt();

  async function applyReceipt(receipt: string) {
    try {
      const { name, plan } = await submitReceipt.mutateAsync(receipt);
      showToast(`${name} is on the ${PLAN_NAMES[plan]} plan.`);
      onPlanChanged?.();
    } catch (error) {
      showToast(
        hasErrorReason(error, 'receipt_in_use')
          ? 'That purchase belongs to another workspace. Your plan hasn’t changed.'
          : 'We couldn’t confirm your purchase yet. Tap Restore purchase to try again.',
      );
    }
  }

  return useMutation({
    meta: { handlesErrors: true },
    mutationFn: (request: PaidPlan | 'restore') =>
      request === 'restore' ? billing.restore() : billing.purchase(request),
    onSuccess: receipt =>
      receipt
        ? applyReceipt(receipt)
        : showToast('There’s no purchase to restore.'),
    onError: () =>
      showToast('The purchase didn’t go through. Your plan hasn’t changed.'),
  });
}
