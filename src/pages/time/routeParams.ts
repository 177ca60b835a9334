export type TimeRouteParams = {
  MyTime: undefined;
};
