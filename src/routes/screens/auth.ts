import { AcceptInviteScreen } from '../../pages/auth/AcceptInviteScreen';
import { CreateFirmScreen } from '../../pages/auth/CreateFirmScreen';
import { ForgotPasswordScreen } from '../../pages/auth/ForgotPasswordScreen';
import { SignInScreen } from '../../pages/auth/SignInScreen';
import type { AreaScreens } from '../types';

export const authScreens: AreaScreens = {
  signedOut: {
    SignIn: SignInScreen,
    CreateFirm: CreateFirmScreen,
    AcceptInvite: AcceptInviteScreen,
    ForgotPassword: ForgotPasswordScreen,
  },
};
