import { createFirebaseClients } from '@/api/core/firebase';
import { registerApp } from '@/app/registerApp';
import { readFirebaseOptions } from '@/config/settings';

registerApp(() => ({
  firebase: createFirebaseClients(readFirebaseOptions()),
  billing: null,
  cardPayments: null,
}));
