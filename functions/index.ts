import { once } from 'es-toolkit/function';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/core';
import { setGlobalOptions } from 'firebase-functions/options';
import { requireSettings } from '@/domain/core/settings';
import type { Ports } from './core/ports';
import { createFunctions } from './createFunctions';
import { createSmtpMailer } from './mail/mailer';

const app = initializeApp();

const getPorts = once((): Ports => {
  const settings = requireSettings({
    SMTP_URL: process.env.SMTP_URL,
    MAIL_FROM: process.env.MAIL_FROM,
  });
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    clock: Date,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    gateway: null,
    coachModel: null,
  };
});

setGlobalOptions({ secrets: ['SMTP_URL'] });
onInit(getPorts);

const { callableFunctions, scheduledFunctions } = createFunctions(getPorts);
module.exports = { ...callableFunctions, ...scheduledFunctions };
