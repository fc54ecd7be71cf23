export const paymentsCodes = {
  refusals: ['gateway_unreachable'],
  noticeTypes: [],
  auditActions: ['desk_payment_recorded'],
} as const;
