import { isRefusal, Refusal } from '@/domain/core/refusal';
import { redeemReceiptContract, type Redemption } from '@/domain/memberships/contracts';
import type { Billing, BillingPlan, PurchaseResult } from './billing';
import { callFunction } from './core/callable';
import { runRequest } from './core/errors';
import { getServices } from './core/services';

export function hasPaymentVendor(): boolean {
  const { billing, cardPayments } = getServices();
  return billing !== null || cardPayments !== null;
}

function getBilling(): Billing {
  const { billing } = getServices();
  if (!billing) throw new Refusal('payments_unavailable');
  return billing;
}

export async function fetchBillingPlans(): Promise<BillingPlan[]> {
  const { billing } = getServices();
  return billing ? runRequest('get billing plans', () => billing.getPlans()) : [];
}

export function purchasePlan(planId: string): Promise<PurchaseResult> {
  return runRequest('purchase plan', () => getBilling().purchase(planId));
}

export function redeemReceipt(receipt: string): Promise<Redemption> {
  return callFunction(redeemReceiptContract, { receipt });
}

/** Redeems each of the user's receipts. One that the server cannot verify is skipped. */
export async function redeemRestoredReceipts(): Promise<Redemption[]> {
  const receipts = await runRequest('restore purchases', () => getBilling().restore());
  const redemptions: Redemption[] = [];
  for (const receipt of receipts) {
    try {
      redemptions.push(await redeemReceipt(receipt));
    } catch (error) {
      if (!isRefusal(error, 'invalid_receipt')) throw error;
    }
  }
  return redemptions;
}
