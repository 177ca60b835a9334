import { JobEditorScreen } from '../../pages/jobEditor/JobEditorScreen';
import type { AreaScreens } from '../types';

export const jobEditorScreens: AreaScreens = { staff: { JobEditor: JobEditorScreen } };
