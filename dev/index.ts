import { registerApp } from '@/app/registerApp';
import { createEmulatorClients } from './emulatorClients';
import { createLocalBilling, createLocalCardPayments } from './standIns/billing';

registerApp(() => {
  const firebase = createEmulatorClients();
  return {
    firebase,
    billing: createLocalBilling(firebase.auth),
    cardPayments: createLocalCardPayments(firebase.auth),
  };
});
