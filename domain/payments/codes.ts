export const paymentsCodes = {
  refusals: ['gateway_unreachable', 'payouts_not_approved'],
  noticeTypes: [],
  auditActions: ['desk_payment_recorded', 'desk_refund_settled', 'payouts_connected'],
} as const;
