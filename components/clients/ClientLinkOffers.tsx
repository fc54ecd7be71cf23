import type { ReactNode } from 'react';

export function ClientLinkOffers(): ReactNode {
  return null;
}
