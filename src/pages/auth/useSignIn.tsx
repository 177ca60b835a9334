import { useState, type ReactNode } from 'react';
import { isApiError } from '../../api/apiError';
import type { Schemas } from '../../api/types';
import { startSession } from '../../offline/sessionLifecycle';
import { useAppDispatch } from '../../redux/hooks';
import { useLogInMutation } from '../../services/auth';
import { TwoStepCodeSheet } from './TwoStepCodeSheet';

export interface Credentials {
  email: string;
  password: string;
}

interface SignIn {
  /** Starts the session, or opens `codeSheet` if the member uses two-step sign-in. */
  signIn(credentials: Credentials): Promise<void>;
  codeSheet: ReactNode;
}

export function useSignIn(): SignIn {
  const dispatch = useAppDispatch();
  const [logIn] = useLogInMutation();
  const [pendingCredentials, setPendingCredentials] = useState<Credentials | null>(null);

  async function createSession(request: Schemas['LoginRequest']): Promise<void> {
    await dispatch(startSession(await logIn(request).unwrap()));
  }

  async function signIn(credentials: Credentials): Promise<void> {
    try {
      await createSession(credentials);
    } catch (error) {
      if (!isApiError(error) || error.code !== 'two_step_code_required') throw error;
      setPendingCredentials(credentials);
    }
  }

  const codeSheet = pendingCredentials && (
    <TwoStepCodeSheet
      onClose={() => setPendingCredentials(null)}
      onSubmit={(twoStepCode) => createSession({ ...pendingCredentials, twoStepCode })}
    />
  );
  return { signIn, codeSheet };
}
