export const clientsCodes = {
  refusals: [
    'client_link_pending',
    'account_already_linked',
    'client_already_linked',
    'client_email_missing',
    'client_email_in_use',
    'client_plan_renews',
    'client_created_by_account',
    'client_payment_in_progress',
    'merge_different_accounts',
    'merge_booking_conflict',
  ],
  noticeTypes: [],
  auditActions: ['clients_merged', 'client_unlinked'],
} as const;
