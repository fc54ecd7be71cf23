export const staffCodes = {
  refusals: ['already_staff', 'invitation_expired', 'owner_required', 'business_name_mismatch'],
  noticeTypes: ['staff_removed', 'staff_left', 'ownership_offered', 'club_closed'],
  auditActions: [
    'staff_joined',
    'staff_role_changed',
    'staff_removed',
    'staff_left',
    'ownership_offered',
    'ownership_accepted',
    'club_closed',
  ],
} as const;
