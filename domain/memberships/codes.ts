export const membershipsCodes = {
  refusals: [],
  noticeTypes: [],
  auditActions: [],
} as const;
