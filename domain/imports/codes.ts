export const importsCodes = {
  refusals: [],
  noticeTypes: [],
  auditActions: [],
} as const;
