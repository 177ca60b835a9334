import type { Schemas } from '../api/types';
import { storeAccount } from './account';
import { api } from './base';

export const {
  useLogInMutation,
  useChangePasswordMutation,
  useSendEmailCodeMutation,
  useChangeEmailMutation,
  useSendResetCodeMutation,
  useResetPasswordMutation,
  useGetTwoStepStatusQuery,
  useStartTwoStepSetupMutation,
  useEnableTwoStepMutation,
  useRegenerateRecoveryCodesMutation,
  useDisableTwoStepMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    logIn: build.mutation<Schemas['SessionRead'], Schemas['LoginRequest']>({
      query: (data) => ({ url: '/auth/login', method: 'POST', data }),
    }),
    changePassword: build.mutation<void, Schemas['PasswordChange']>({
      query: (data) => ({ url: '/auth/change-password', method: 'POST', data }),
    }),
    sendEmailCode: build.mutation<void, Schemas['EmailChangeRequest']>({
      query: (data) => ({ url: '/auth/email-code', method: 'POST', data }),
    }),
    changeEmail: build.mutation<Schemas['AccountRead'], Schemas['EmailChangeCompletion']>({
      query: (data) => ({ url: '/auth/change-email', method: 'POST', data }),
      invalidatesTags: ['Member'],
      onQueryStarted: storeAccount,
    }),
    sendResetCode: build.mutation<void, Schemas['PasswordResetRequest']>({
      query: (data) => ({ url: '/auth/forgot-password', method: 'POST', data }),
    }),
    resetPassword: build.mutation<void, Schemas['PasswordResetCompletion']>({
      query: (data) => ({ url: '/auth/reset-password', method: 'POST', data }),
    }),
    getTwoStepStatus: build.query<Schemas['TwoStepStatus'], void>({
      query: () => ({ url: '/two-step' }),
      providesTags: ['Me'],
    }),
    startTwoStepSetup: build.mutation<Schemas['TwoStepSetup'], Schemas['PasswordConfirmation']>({
      query: (data) => ({ url: '/two-step/setup', method: 'POST', data }),
    }),
    enableTwoStep: build.mutation<Schemas['AccountRead'], Schemas['TwoStepActivation']>({
      query: (data) => ({ url: '/two-step/enable', method: 'POST', data }),
      invalidatesTags: ['Me', 'Member'],
      onQueryStarted: storeAccount,
    }),
    regenerateRecoveryCodes: build.mutation<
      Schemas['RecoveryCodes'],
      Schemas['PasswordConfirmation']
    >({
      query: (data) => ({ url: '/two-step/recovery-codes', method: 'POST', data }),
      invalidatesTags: ['Me'],
    }),
    disableTwoStep: build.mutation<Schemas['AccountRead'], Schemas['PasswordConfirmation']>({
      query: (data) => ({ url: '/two-step/disable', method: 'POST', data }),
      invalidatesTags: ['Member'],
      onQueryStarted: storeAccount,
    }),
  }),
});
