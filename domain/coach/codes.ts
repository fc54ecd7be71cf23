export const coachCodes = {
  refusals: [],
  noticeTypes: [],
  auditActions: [],
} as const;
