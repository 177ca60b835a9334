import { MoreScreen } from '../../pages/more/MoreScreen';
import type { AreaScreens } from '../types';

export const moreScreens: AreaScreens = { tabs: { More: MoreScreen } };
