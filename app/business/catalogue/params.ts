export type CatalogueParams = {
  Catalogue: undefined;
  CatalogueActivityEditor: { activityId?: string } | undefined;
  FacilityEditor: { facilityId?: string } | undefined;
  SessionEditor: { sessionId?: string; date?: string } | undefined;
};
