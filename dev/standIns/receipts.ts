import type { VerifiedCharge } from '@/functions/payments/gateway';

const RECEIPT_FORMAT = /^local-receipt:(\d+):(.+)$/;

/** Lets the local gateway notice an edited receipt. It is not a secure signature. */
function computeChecksum(text: string): string {
  let checksum = 0;
  for (const character of text) checksum = (checksum * 31 + character.charCodeAt(0)) % 1_000_003;
  return String(checksum);
}

export function encodeReceipt(charge: VerifiedCharge): string {
  const payload = JSON.stringify(charge);
  return `local-receipt:${computeChecksum(payload)}:${payload}`;
}

export function decodeReceipt(receipt: string): VerifiedCharge | null {
  const [, checksum, payload] = RECEIPT_FORMAT.exec(receipt) ?? [];
  if (!payload || checksum !== computeChecksum(payload)) return null;
  return JSON.parse(payload) as VerifiedCharge;
}
