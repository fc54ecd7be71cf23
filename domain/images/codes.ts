export const imagesCodes = {
  refusals: [],
  noticeTypes: [],
  auditActions: [],
} as const;
