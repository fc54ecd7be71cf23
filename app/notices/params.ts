export type NoticesParams = {
  Inbox: undefined;
};
