export const deskCodes = {
  refusals: [],
  noticeTypes: [],
  auditActions: [],
} as const;
