export const membershipsCodes = {
  refusals: [
    'no_membership',
    'session_not_covered',
    'membership_past_due',
    'membership_paused',
    'membership_ends_first',
    'credit_too_far_ahead',
    'no_credits_left',
  ],
  noticeTypes: [],
  auditActions: [],
} as const;
