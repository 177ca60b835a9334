import { useState, type ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { ShieldTick } from '../../components/icons';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { useFirm, useMember } from '../../redux/sessionHooks';
import { useStartTwoStepSetupMutation } from '../../services/auth';
import { IntroCard } from '../auth/IntroCard';
import { AuthenticatorCard } from './AuthenticatorCard';
import { EnabledTwoStepSettings } from './EnabledTwoStepSettings';
import { PasswordSheet } from './PasswordSheet';
import { RecoveryCodesCard } from './RecoveryCodesCard';

interface SetupStepsProps {
  setup: Schemas['TwoStepSetup'];
  onDone(): void;
}

/** The recovery codes come first, so that two-step sign-in is never on without them. */
function SetupSteps({ setup, onDone }: SetupStepsProps): ReactElement {
  const [hasSavedCodes, setHasSavedCodes] = useState(false);
  return hasSavedCodes ? (
    <AuthenticatorCard setup={setup} onDone={onDone} />
  ) : (
    <RecoveryCodesCard codes={setup.recoveryCodes} onDone={() => setHasSavedCodes(true)} />
  );
}

export function TwoStepSettings(): ReactElement {
  const member = useMember();
  const firm = useFirm();
  const offlineReason = useOfflineReason('set up two-step sign-in');
  const [startSetup, { data: setup, reset: endSetup }] = useStartTwoStepSetupMutation();
  const [isAskingPassword, setIsAskingPassword] = useState(false);
  const isRequired = firm.requireTwoStep && member.role !== 'client';
  const askPassword = (): void => setIsAskingPassword(true);

  if (setup) return <SetupSteps setup={setup} onDone={endSetup} />;
  return (
    <>
      {member.twoStepEnabled ? (
        <EnabledTwoStepSettings isRequired={isRequired} onReplaceAuthenticator={askPassword} />
      ) : (
        <IntroCard
          icon={ShieldTick}
          title={isRequired ? 'Your firm requires it' : 'Protect your account'}
          message="You’ll sign in with your password and a code from an authenticator app, so a stolen password isn’t enough. Setting it up takes about a minute."
        >
          <Button label="Set up" disabledReason={offlineReason} onPress={askPassword} />
        </IntroCard>
      )}
      <PasswordSheet
        visible={isAskingPassword}
        onClose={() => setIsAskingPassword(false)}
        title="Confirm it’s you"
        message="When you finish, your other devices will be signed out."
        submitLabel="Continue"
        onSubmit={(confirmation) => startSetup(confirmation).unwrap()}
      />
    </>
  );
}
