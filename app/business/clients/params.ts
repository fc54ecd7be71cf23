export type ClientsParams = {
  ClientDetail: { clientId: string };
};
