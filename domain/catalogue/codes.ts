export const catalogueCodes = {
  refusals: [
    'facility_occupied',
    'activity_in_use',
    'catalogue_item_archived',
    'instructor_not_on_staff',
    'start_in_past',
    'start_too_far_ahead',
    'closed_on_date',
    'series_empty',
    'session_not_editable',
    'session_started',
    'capacity_below_booked',
  ],
  noticeTypes: [],
  auditActions: [],
} as const;
