import { MyTimeScreen } from '../../pages/time/MyTimeScreen';
import type { AreaScreens } from '../types';

export const timeScreens: AreaScreens = { staff: { MyTime: MyTimeScreen } };
