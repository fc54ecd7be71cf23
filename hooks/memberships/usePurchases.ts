import { useIsMutating, useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { useEffect, useEffectEvent } from 'react';
import {
  fetchBillingPlans,
  purchasePlan,
  redeemReceipt,
  redeemRestoredReceipts,
} from '@/api/purchases';
import { isRefusal, Refusal } from '@/domain/core/refusal';
import { MINUTE_MS } from '@/domain/core/time';
import type { Redemption } from '@/domain/memberships/contracts';
import type { MembershipPlan } from '@/domain/memberships/schemas';
import { toLoadable, type Loadable } from '@/hooks/core/loadable';
import { useAction, type Action } from '@/hooks/core/useAction';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { usePurchaseStore } from '@/store/purchases';
import { isOnline } from '@/utility/connectivity';

/** `unconfirmed` means that the user has paid but the server's answer has not arrived. */
export type PurchaseOutcome = Redemption | { status: 'cancelled' | 'unconfirmed' };

async function purchaseAndRedeem(planId: string): Promise<PurchaseOutcome> {
  const result = await purchasePlan(planId);
  if (result.status === 'failed') throw new Refusal('purchase_failed');
  if (result.status === 'cancelled') return result;
  try {
    return await redeemReceipt(result.receipt);
  } catch (error) {
    if (isRefusal(error, 'invalid_receipt')) throw error;
    return { status: 'unconfirmed' };
  }
}

/** Marks the purchase on the device first, so that it is recovered if the app stops midway. */
async function purchaseWithRecovery(planId: string): Promise<PurchaseOutcome> {
  if (!isOnline()) throw new Refusal('offline');
  const previousState = usePurchaseStore.getState();
  usePurchaseStore.setState({ hasUnconfirmedPurchase: true });
  try {
    const outcome = await purchaseAndRedeem(planId);
    // The recovery of an earlier purchase may have cleared the flag while this one was running.
    if (outcome.status === 'unconfirmed') {
      usePurchaseStore.setState({ hasUnconfirmedPurchase: true });
    } else usePurchaseStore.setState(previousState);
    return outcome;
  } catch (error) {
    if (isRefusal(error, 'purchase_failed')) usePurchaseStore.setState(previousState);
    throw error;
  }
}

/** Returns the number of purchases that granted a membership. */
async function restorePurchases(): Promise<number> {
  const redemptions = await redeemRestoredReceipts();
  usePurchaseStore.setState({ hasUnconfirmedPurchase: false });
  return redemptions.filter(({ status }) => status === 'granted').length;
}

/** Returns whether the billing vendor sells `plan` at its current price. */
export function useIsSoldOnline({ id, priceCents }: MembershipPlan): Loadable<boolean> {
  return toLoadable(
    useQuery({
      queryKey: ['billingPlans', id, priceCents],
      queryFn: fetchBillingPlans,
      select: (plans) => plans.some((plan) => plan.id === id && plan.priceCents === priceCents),
    })
  );
}

export function usePurchase(): Action<string, PurchaseOutcome> {
  return useAction(purchaseWithRecovery);
}

export function useRestorePurchases(): Action<void, number> {
  return useAction(restorePurchases);
}

/** Retries an unconfirmed purchase on start, on reconnection, after any action and every minute. */
export function usePurchaseRecovery(onRecovered: (grantedCount: number) => void): void {
  const hasUnconfirmedPurchase = usePurchaseStore((state) => state.hasUnconfirmedPurchase);
  const isConnected = useIsOnline();
  const isIdle = useIsMutating() === 0;
  const shouldRecover = hasUnconfirmedPurchase && isConnected && isIdle;
  // A failure leaves the purchase marked, so the next attempt repeats it.
  const recoverPurchase = useEffectEvent(() => void restorePurchases().then(onRecovered, noop));

  useEffect(() => {
    if (!shouldRecover) return;
    recoverPurchase();
    const timer = setInterval(() => recoverPurchase(), MINUTE_MS);
    return () => clearInterval(timer);
  }, [shouldRecover]);
}
