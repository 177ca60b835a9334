export type SettingsRouteParams = {
  Settings: undefined;
  FirmDetails: undefined;
  TwoStep: undefined;
  DeleteAccount: undefined;
};
