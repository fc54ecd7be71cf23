export type ClientsParams = {
  ClientDetail: { clientId: string };
  ClientEditor: { clientId?: string } | undefined;
  MergeClients: { clientId: string };
};
