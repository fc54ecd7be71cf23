export const bookingsCodes = {
  refusals: [],
  noticeTypes: ['session_cancelled'],
  auditActions: [],
} as const;
