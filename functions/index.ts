import { once } from 'es-toolkit/function';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/core';
import { onRequest } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import { FUNCTIONS_REGION } from '@/domain/core/contract';
import { requireSettings } from '@/domain/core/settings';
import { buildAppleRedirectUrl } from './auth/appleRedirect';
import { createChatCompletionsModel, type CoachModel } from './coach/model';
import type { Ports } from './core/ports';
import { createFunctions } from './createFunctions';
import { createSmtpMailer } from './mail/mailer';

const app = initializeApp();

function createCoachModel(): CoachModel | null {
  if (!process.env.COACH_BASE_URL && !process.env.COACH_MODEL) return null;
  const settings = requireSettings({
    COACH_BASE_URL: process.env.COACH_BASE_URL,
    COACH_MODEL: process.env.COACH_MODEL,
    COACH_API_KEY: process.env.COACH_API_KEY,
  });
  return createChatCompletionsModel({
    baseUrl: settings.COACH_BASE_URL,
    modelName: settings.COACH_MODEL,
    apiKey: settings.COACH_API_KEY,
  });
}

const getPorts = once((): Ports => {
  const settings = requireSettings({
    SMTP_URL: process.env.SMTP_URL,
    MAIL_FROM: process.env.MAIL_FROM,
  });
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    clock: Date,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM, process.env.APP_URL),
    gateway: null,
    coachModel: createCoachModel(),
    jobConcurrency: 20,
  };
});

setGlobalOptions({ secrets: ['SMTP_URL', 'COACH_API_KEY'] });
onInit(getPorts);

const redirectAppleSignIn = onRequest({ region: FUNCTIONS_REGION }, (request, response) =>
  response.redirect(buildAppleRedirectUrl(request.body))
);

const { callableFunctions, scheduledFunctions } = createFunctions(getPorts);
module.exports = { ...callableFunctions, ...scheduledFunctions, redirectAppleSignIn };
