export type MembershipsParams = {
  MyMemberships: undefined;
  MembershipDetail: { membershipId: string };
  Subscribe: { planId: string };
  Plans: undefined;
  Renewals: undefined;
  SellPlan: { clientId: string };
};
