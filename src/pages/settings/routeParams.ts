export type SettingsRouteParams = {
  Settings: undefined;
  FirmDetails: undefined;
};
