import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useFirm } from '../../redux/sessionHooks';
import { TwoStepSettings } from './TwoStepSettings';
import { useSignOut } from './useSignOut';

/** The only screen of a staff member who has yet to set up what the firm requires. */
export function TwoStepGateScreen(): ReactElement {
  const firm = useFirm();
  const { requestSignOut, signOutSheet } = useSignOut();
  return (
    <Screen hasInlineSubmit variant="tab" title="Two-step sign-in" subtitle={firm.name}>
      <TwoStepSettings />
      <Button label="Sign out" variant="text" onPress={requestSignOut} />
      {signOutSheet}
    </Screen>
  );
}
