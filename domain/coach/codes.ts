export const coachCodes = {
  refusals: ['coach_unavailable', 'coach_limit_reached'],
  noticeTypes: [],
  auditActions: [],
} as const;
