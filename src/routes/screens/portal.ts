import { ClientHomeScreen } from '../../pages/portal/ClientHomeScreen';
import type { AreaScreens } from '../types';

export const portalScreens: AreaScreens = { client: { ClientHome: ClientHomeScreen } };
