export const communityCodes = {
  refusals: [],
  noticeTypes: [],
  auditActions: [],
} as const;
