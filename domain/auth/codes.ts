export const authCodes = {
  refusals: [
    'code_incorrect',
    'code_expired',
    'code_attempts_exhausted',
    'code_not_sent',
    'account_disabled',
    'provider_email_unverified',
  ],
  noticeTypes: [],
  auditActions: [],
} as const;
