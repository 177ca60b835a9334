import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TwoStepSettings } from './TwoStepSettings';

export function TwoStepScreen(): ReactElement {
  return (
    <Screen hasInlineSubmit title="Two-step sign-in">
      <TwoStepSettings />
    </Screen>
  );
}
