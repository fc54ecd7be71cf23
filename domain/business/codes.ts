export const businessCodes = {
  refusals: ['time_zone_in_use'],
  noticeTypes: [],
  auditActions: [],
} as const;
