export const clientsCodes = {
  refusals: [],
  noticeTypes: [],
  auditActions: [],
} as const;
