import { mergeTexts } from '@/locales/mergeTexts';
import activity from './activity.json';
import audit from './audit.json';
import auth from './auth.json';
import bookings from './bookings.json';
import business from './business.json';
import catalogue from './catalogue.json';
import clients from './clients.json';
import coach from './coach.json';
import common from './common.json';
import community from './community.json';
import dashboard from './dashboard.json';
import desk from './desk.json';
import explore from './explore.json';
import finances from './finances.json';
import images from './images.json';
import imports from './imports.json';
import memberships from './memberships.json';
import notices from './notices.json';
import nutrition from './nutrition.json';
import payments from './payments.json';
import settings from './settings.json';
import staff from './staff.json';
import sync from './sync.json';
import train from './train.json';

export const es = mergeTexts({
  activity,
  audit,
  auth,
  bookings,
  business,
  catalogue,
  clients,
  coach,
  common,
  community,
  dashboard,
  desk,
  explore,
  finances,
  images,
  imports,
  memberships,
  notices,
  nutrition,
  payments,
  settings,
  staff,
  sync,
  train,
});
