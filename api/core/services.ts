import type { Billing, CardPayments } from '@/api/billing';
import type { FirebaseClients } from './firebase';

/** What an entry point supplies to the app. A null service has no vendor. */
export interface Services {
  firebase: FirebaseClients;
  billing: Billing | null;
  cardPayments: CardPayments | null;
}

let currentServices: Services | undefined;

export function setServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  if (!currentServices) throw new Error('getServices was called before setServices');
  return currentServices;
}
