import type { AreaScreens } from '../types';
import { authScreens } from './auth';
import { bulkScreens } from './bulk';
import { clientsScreens } from './clients';
import { dashboardScreens } from './dashboard';
import { jobDetailScreens } from './jobDetail';
import { jobEditorScreens } from './jobEditor';
import { jobsScreens } from './jobs';
import { messagesScreens } from './messages';
import { moreScreens } from './more';
import { notSavedScreens } from './notSaved';
import { portalScreens } from './portal';
import { reportsScreens } from './reports';
import { schedulesScreens } from './schedules';
import { settingsScreens } from './settings';
import { teamScreens } from './team';
import { templatesScreens } from './templates';
import { timeScreens } from './time';

export const AREAS: AreaScreens[] = [
  authScreens,
  bulkScreens,
  clientsScreens,
  dashboardScreens,
  jobDetailScreens,
  jobEditorScreens,
  jobsScreens,
  messagesScreens,
  moreScreens,
  notSavedScreens,
  portalScreens,
  reportsScreens,
  schedulesScreens,
  settingsScreens,
  teamScreens,
  templatesScreens,
  timeScreens,
];
