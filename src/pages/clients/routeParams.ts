export type ClientRouteParams = {
  ClientDetail: { clientId: string };
  ClientEditor: { clientId?: string } | undefined;
  ImportClients: undefined;
};
