import type { ReactNode } from 'react';

export function SignedOutNavigator(): ReactNode {
  return null;
}
