export type BusinessParams = {
  BusinessWizard: undefined;
  BusinessProfile: undefined;
  ClosedDates: undefined;
};
