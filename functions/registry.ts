import { authFunctions } from './auth';
import { bookingsFunctions } from './bookings';
import { businessFunctions } from './business';
import { catalogueFunctions } from './catalogue';
import { clientsFunctions } from './clients';
import { coachFunctions } from './coach';
import { communityFunctions } from './community';
import { coreFunctions } from './core';
import { deskFunctions } from './desk';
import { financesFunctions } from './finances';
import { imagesFunctions } from './images';
import { importsFunctions } from './imports';
import { mailFunctions } from './mail';
import { membershipsFunctions } from './memberships';
import { paymentsFunctions } from './payments';
import { settingsFunctions } from './settings';
import { staffFunctions } from './staff';

const subjects = [
  authFunctions,
  bookingsFunctions,
  businessFunctions,
  catalogueFunctions,
  clientsFunctions,
  coachFunctions,
  communityFunctions,
  coreFunctions,
  deskFunctions,
  financesFunctions,
  imagesFunctions,
  importsFunctions,
  mailFunctions,
  membershipsFunctions,
  paymentsFunctions,
  settingsFunctions,
  staffFunctions,
];

export const callables = subjects.flatMap((subject) => subject.callables);
export const jobs = subjects.flatMap((subject) => subject.jobs);
