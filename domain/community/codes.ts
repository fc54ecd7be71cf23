export const communityCodes = {
  refusals: ['not_group_member'],
  noticeTypes: ['group_join_requested', 'group_join_accepted', 'post_hidden', 'post_removed'],
  auditActions: [],
} as const;
