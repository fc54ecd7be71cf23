export const staffCodes = {
  refusals: [],
  noticeTypes: [],
  auditActions: [],
} as const;
