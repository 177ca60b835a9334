import { NotSavedScreen } from '../../pages/notSaved/NotSavedScreen';
import type { AreaScreens } from '../types';

export const notSavedScreens: AreaScreens = {
  staff: { NotSaved: NotSavedScreen },
  client: { NotSaved: NotSavedScreen },
};
