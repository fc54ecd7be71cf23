import { hasPaymentVendor } from '@/api/purchases';

/** Returns whether this build of the app was given a vendor for online payments. */
export function useHasPaymentVendor(): boolean {
  return hasPaymentVendor();
}
