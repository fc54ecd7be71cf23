export type CommunityParams = {
  Groups: undefined;
};
