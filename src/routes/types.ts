import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';

import type { AuthRouteParams } from '../pages/auth/routeParams';
import type { BulkRouteParams } from '../pages/bulk/routeParams';
import type { ClientRouteParams } from '../pages/clients/routeParams';
import type { JobDetailRouteParams } from '../pages/jobDetail/routeParams';
import type { JobEditorRouteParams } from '../pages/jobEditor/routeParams';
import type { JobListRouteParams } from '../pages/jobs/routeParams';
import type { MessageRouteParams } from '../pages/messages/routeParams';
import type { ReportRouteParams } from '../pages/reports/routeParams';
import type { ScheduleRouteParams } from '../pages/schedules/routeParams';
import type { SettingsRouteParams } from '../pages/settings/routeParams';
import type { TeamRouteParams } from '../pages/team/routeParams';
import type { TemplateRouteParams } from '../pages/templates/routeParams';
import type { TimeRouteParams } from '../pages/time/routeParams';

export type TabParamList = {
  Dashboard: undefined;
  Jobs: undefined;
  Clients: undefined;
  Messages: undefined;
  More: undefined;
};

export type StackParamList = AuthRouteParams &
  BulkRouteParams &
  ClientRouteParams &
  JobDetailRouteParams &
  JobEditorRouteParams &
  JobListRouteParams &
  MessageRouteParams &
  ReportRouteParams &
  ScheduleRouteParams &
  SettingsRouteParams &
  TeamRouteParams &
  TemplateRouteParams &
  TimeRouteParams & {
    StaffTabs: NavigatorScreenParams<TabParamList> | undefined;
    ClientHome: undefined;
    TwoStepGate: undefined;
    NotSaved: undefined;
  };

export type ScreenMap<ParamList> = {
  [Name in keyof ParamList]?: ComponentType<{ route: { params: ParamList[Name] } }>;
};

/** An area's screens, by who can open them. Admins also get the `staff` screens. */
export interface AreaScreens {
  signedOut?: ScreenMap<StackParamList>;
  twoStepGate?: ScreenMap<StackParamList>;
  tabs?: ScreenMap<TabParamList>;
  staff?: ScreenMap<StackParamList>;
  admin?: ScreenMap<StackParamList>;
  client?: ScreenMap<StackParamList>;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged declaration
    interface RootParamList extends StackParamList {}
  }
}
