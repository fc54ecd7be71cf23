export const importsCodes = {
  refusals: [
    'import_too_large',
    'import_not_text',
    'import_empty',
    'import_not_history',
    'import_not_csv',
    'import_unclosed_quote',
    'import_invalid_gpx',
    'import_gpx_without_times',
    'import_gpx_too_long',
  ],
  noticeTypes: [],
  auditActions: ['membership_imported'],
} as const;
