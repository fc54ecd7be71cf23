export type MembershipsParams = {
  MyMemberships: undefined;
  MembershipDetail: { membershipId: string };
  Subscribe: { planId: string };
  Plans: undefined;
  PlanEditor: { planId?: string } | undefined;
  Renewals: undefined;
  SellPlan: { clientId: string };
};
