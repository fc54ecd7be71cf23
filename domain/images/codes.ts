export const imagesCodes = {
  refusals: ['image_unreadable'],
  noticeTypes: [],
  auditActions: [],
} as const;
