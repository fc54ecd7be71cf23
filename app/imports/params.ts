export type ImportsParams = {
  ImportHistory: undefined;
  ImportClients: undefined;
};
