import { selectMember, selectNeedsTwoStepSetup } from '../redux/sessionSlice';
import type { RootState } from '../store';
import type { StackParamList } from './types';

/** Decides which screens exist. */
export type Audience = 'signedOut' | 'twoStepGate' | 'staff' | 'admin' | 'client';

export const HOME_ROUTE_NAMES: Record<Audience, keyof StackParamList> = {
  signedOut: 'SignIn',
  twoStepGate: 'TwoStepGate',
  staff: 'StaffTabs',
  admin: 'StaffTabs',
  client: 'ClientHome',
};

export function selectAudience(state: RootState): Audience {
  if (selectNeedsTwoStepSetup(state)) return 'twoStepGate';
  return selectMember(state)?.role ?? 'signedOut';
}
