import { authCodes } from '@/domain/auth/codes';
import { bookingsCodes } from '@/domain/bookings/codes';
import { businessCodes } from '@/domain/business/codes';
import { catalogueCodes } from '@/domain/catalogue/codes';
import { clientsCodes } from '@/domain/clients/codes';
import { coachCodes } from '@/domain/coach/codes';
import { communityCodes } from '@/domain/community/codes';
import { deskCodes } from '@/domain/desk/codes';
import { imagesCodes } from '@/domain/images/codes';
import { importsCodes } from '@/domain/imports/codes';
import { membershipsCodes } from '@/domain/memberships/codes';
import { paymentsCodes } from '@/domain/payments/codes';
import { settingsCodes } from '@/domain/settings/codes';
import { staffCodes } from '@/domain/staff/codes';

// The closed lists of codes that the server emits and the app translates.

const COMMON_REFUSAL_CODES = [
  'offline',
  'timeout',
  'unauthenticated',
  'forbidden',
  'not_found',
  'invalid_input',
  'rate_limited',
  'limit_reached',
  'payments_unavailable',
  'invalid_receipt',
  'business_closed',
  'storage_failed',
  'unexpected',
] as const;

const SUBJECT_CODES = [
  authCodes,
  bookingsCodes,
  businessCodes,
  catalogueCodes,
  clientsCodes,
  coachCodes,
  communityCodes,
  deskCodes,
  imagesCodes,
  importsCodes,
  membershipsCodes,
  paymentsCodes,
  settingsCodes,
  staffCodes,
];

type SubjectCodes = (typeof SUBJECT_CODES)[number];

export type RefusalCode = (typeof COMMON_REFUSAL_CODES)[number] | SubjectCodes['refusals'][number];
export type NoticeType = SubjectCodes['noticeTypes'][number];
export type AuditAction = SubjectCodes['auditActions'][number];

export const REFUSAL_CODES: RefusalCode[] = [
  ...COMMON_REFUSAL_CODES,
  ...SUBJECT_CODES.flatMap<RefusalCode>((codes) => codes.refusals),
];
export const NOTICE_TYPES = SUBJECT_CODES.flatMap<NoticeType>((codes) => codes.noticeTypes);
export const AUDIT_ACTIONS = SUBJECT_CODES.flatMap<AuditAction>((codes) => codes.auditActions);
