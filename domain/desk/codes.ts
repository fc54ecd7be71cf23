export const deskCodes = {
  refusals: ['not_your_session', 'booking_not_confirmed', 'check_in_not_open', 'session_not_over'],
  noticeTypes: [],
  auditActions: ['checked_in', 'marked_no_show', 'attendance_undone', 'attendance_corrected'],
} as const;
