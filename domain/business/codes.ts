export const businessCodes = {
  refusals: [],
  noticeTypes: [],
  auditActions: [],
} as const;
