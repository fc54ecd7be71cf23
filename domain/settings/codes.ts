export const settingsCodes = {
  refusals: [],
  noticeTypes: [],
  auditActions: [],
} as const;
