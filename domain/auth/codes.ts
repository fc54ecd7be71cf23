export const authCodes = {
  refusals: [],
  noticeTypes: [],
  auditActions: [],
} as const;
