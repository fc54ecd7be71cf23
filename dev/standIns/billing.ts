import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Auth } from 'firebase/auth';
import type { Billing, CardPayments, PurchaseResult } from '@/api/billing';
import { fetchDocument, fetchPage } from '@/api/core/reads';
import { planCollection } from '@/domain/memberships/schemas';
import type { VerifiedCharge } from '@/functions/payments/gateway';
import { createId } from '@/utility/createId';
import { encodeReceipt } from './receipts';

/** Store `failed` or `cancelled` under this key to choose how payments end. */
const OUTCOME_KEY = 'localBilling/outcome';

async function chargeUser(
  auth: Auth,
  item: VerifiedCharge['item'],
  amountCents: number
): Promise<PurchaseResult> {
  const outcome = await AsyncStorage.getItem(OUTCOME_KEY);
  if (outcome === 'failed' || outcome === 'cancelled') return { status: outcome };
  if (!auth.currentUser) return { status: 'failed' };

  const charge = { chargeId: createId(), userId: auth.currentUser.uid, amountCents, item };
  return { status: 'succeeded', receipt: encodeReceipt(charge) };
}

export function createLocalCardPayments(auth: Auth): CardPayments {
  return {
    payForBooking: (id, amountCents) => chargeUser(auth, { kind: 'booking', id }, amountCents),
  };
}

export function createLocalBilling(auth: Auth): Billing {
  function getReceiptsKey(): string {
    return `localBilling/receipts/${auth.currentUser?.uid}`;
  }

  async function restore(): Promise<string[]> {
    return JSON.parse((await AsyncStorage.getItem(getReceiptsKey())) ?? '[]') as string[];
  }

  return {
    restore,
    async getPlans() {
      const page = await fetchPage({
        collection: planCollection,
        where: [['archived', '==', false]],
      });
      return page.documents;
    },
    async purchase(planId) {
      const plan = await fetchDocument(planCollection, planId);
      if (!plan) return { status: 'failed' };
      const result = await chargeUser(auth, { kind: 'plan', id: planId }, plan.priceCents);
      if (result.status === 'succeeded') {
        await AsyncStorage.setItem(
          getReceiptsKey(),
          JSON.stringify([...(await restore()), result.receipt])
        );
      }
      return result;
    },
  };
}
