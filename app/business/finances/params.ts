export type FinancesParams = {
  Finances: undefined;
  OwedRefunds: undefined;
  Payouts: { businessId: string };
};
