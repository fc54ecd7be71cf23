import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Ports } from '@/functions/core/ports';
import { createSmtpMailer } from '@/functions/mail/mailer';
import { localCoachModel } from './standIns/coachModel';
import { LocalGateway } from './standIns/gateway';

interface LocalPorts extends Ports {
  gateway: LocalGateway;
}

/** Ports for the emulators named by the environment, with stand-ins for the vendors. */
export function createLocalPorts(projectId: string, smtpUrl: string): LocalPorts {
  const app =
    getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    clock: Date,
    mailer: createSmtpMailer(smtpUrl, 'Rallyset <hello@rallyset.example>'),
    gateway: new LocalGateway(),
    coachModel: localCoachModel,
    // On the emulator, a query in a transaction locks its whole collection, so partitions deadlock.
    jobConcurrency: 1,
  };
}
