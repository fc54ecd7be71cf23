export type CatalogueParams = {
  Catalogue: undefined;
  SessionEditor: { sessionId?: string; date?: string } | undefined;
};
