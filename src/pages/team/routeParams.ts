export type TeamRouteParams = {
  Team: undefined;
  PortalAccess: { clientId: string; clientName: string; email?: string | null };
};
