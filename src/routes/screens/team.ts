import { PortalAccessScreen } from '../../pages/team/PortalAccessScreen';
import { TeamScreen } from '../../pages/team/TeamScreen';
import type { AreaScreens } from '../types';

export const teamScreens: AreaScreens = {
  staff: { PortalAccess: PortalAccessScreen },
  admin: { Team: TeamScreen },
};
