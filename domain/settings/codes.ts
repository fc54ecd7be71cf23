export const settingsCodes = {
  refusals: ['owns_open_business'],
  noticeTypes: [],
  auditActions: [],
} as const;
