export type TeamRouteParams = {
  Team: undefined;
};
