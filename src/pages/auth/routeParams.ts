export type AuthRouteParams = {
  SignIn: undefined;
  CreateFirm: undefined;
  AcceptInvite: { code?: string } | undefined;
  ForgotPassword: { email?: string } | undefined;
};
