export const paymentsCodes = {
  refusals: [],
  noticeTypes: [],
  auditActions: ['desk_payment_recorded'],
} as const;
