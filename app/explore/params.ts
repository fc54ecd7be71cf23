export type ExploreParams = {
  BusinessPage: { businessId: string };
};
