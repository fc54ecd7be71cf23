export const catalogueCodes = {
  refusals: ['facility_occupied'],
  noticeTypes: [],
  auditActions: [],
} as const;
