export const catalogueCodes = {
  refusals: [],
  noticeTypes: [],
  auditActions: [],
} as const;
