export type FinancesParams = {
  Finances: undefined;
  Payouts: { businessId: string };
};
