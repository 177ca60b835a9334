import { DeleteAccountScreen } from '../../pages/settings/DeleteAccountScreen';
import { FirmDetailsScreen } from '../../pages/settings/FirmDetailsScreen';
import { SettingsScreen } from '../../pages/settings/SettingsScreen';
import { TwoStepGateScreen } from '../../pages/settings/TwoStepGateScreen';
import { TwoStepScreen } from '../../pages/settings/TwoStepScreen';
import type { AreaScreens } from '../types';

const accountScreens = {
  Settings: SettingsScreen,
  TwoStep: TwoStepScreen,
  DeleteAccount: DeleteAccountScreen,
};

export const settingsScreens: AreaScreens = {
  twoStepGate: { TwoStepGate: TwoStepGateScreen },
  staff: accountScreens,
  client: accountScreens,
  admin: { FirmDetails: FirmDetailsScreen },
};
