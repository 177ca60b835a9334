import { useState, type ReactElement } from 'react';
import { CloseCircle, Key, Mobile, ShieldTick } from '../../components/icons';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { showToast } from '../../components/toast';
import {
  useDisableTwoStepMutation,
  useGetTwoStepStatusQuery,
  useRegenerateRecoveryCodesMutation,
} from '../../services/auth';
import { IntroCard } from '../auth/IntroCard';
import { PasswordSheet } from './PasswordSheet';
import { RecoveryCodesCard } from './RecoveryCodesCard';

interface EnabledTwoStepSettingsProps {
  isRequired: boolean;
  onReplaceAuthenticator(): void;
}

export function EnabledTwoStepSettings({
  isRequired,
  onReplaceAuthenticator,
}: EnabledTwoStepSettingsProps): ReactElement {
  const { data: status } = useGetTwoStepStatusQuery();
  const [regenerateCodes, { data: newCodes, reset: hideCodes }] =
    useRegenerateRecoveryCodesMutation();
  const [disableTwoStep] = useDisableTwoStepMutation();
  const [openSheet, setOpenSheet] = useState<'regenerate' | 'disable' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  if (newCodes) return <RecoveryCodesCard codes={newCodes.recoveryCodes} onDone={hideCodes} />;
  return (
    <>
      <IntroCard
        icon={ShieldTick}
        tone="success"
        title="You’re protected"
        message="Signing in takes your password and a code from your authenticator app."
      />
      <RowGroup>
        <Row
          title="New recovery codes"
          icon={Key}
          value={status && `${status.recoveryCodeCount} left`}
          onPress={() => setOpenSheet('regenerate')}
        />
        <Row title="Change authenticator app" icon={Mobile} onPress={onReplaceAuthenticator} />
        <Row
          title="Turn off"
          icon={CloseCircle}
          destructive
          disabledReason={isRequired ? 'Your firm requires two-step sign-in' : undefined}
          onPress={() => setOpenSheet('disable')}
        />
      </RowGroup>
      <PasswordSheet
        visible={openSheet === 'regenerate'}
        onClose={closeSheet}
        title="New recovery codes"
        message="The codes you have now will stop working."
        submitLabel="Get new codes"
        onSubmit={(confirmation) => regenerateCodes(confirmation).unwrap()}
      />
      <PasswordSheet
        visible={openSheet === 'disable'}
        onClose={closeSheet}
        title="Turn off two-step sign-in?"
        message="Your password alone will sign you in, and your recovery codes will stop working."
        submitLabel="Turn off"
        onSubmit={async (confirmation) => {
          await disableTwoStep(confirmation).unwrap();
          showToast('Two-step sign-in is off');
        }}
      />
    </>
  );
}
