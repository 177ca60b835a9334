import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Firm, Schemas, SignedInMember } from '../api/types';
import { parseInstant } from '../domain/calendarDate';
import { getFirmDate } from '../domain/firmClock';
import type { RootState } from '../store';

export interface Profile {
  member: SignedInMember;
  firm: Firm;
  /** The server's time minus the device's time. */
  clockOffsetMs: number;
}

/** Why the server, not the member, ended a session. */
export type EndReason = 'expired' | 'accountDeleted';

interface SessionState {
  isRestoring: boolean;
  token: string | null;
  profile: Profile | null;
  /** The date in the firm's time zone; empty while signed out. */
  today: string;
  endReason: EndReason | null;
}

const initialState: SessionState = {
  isRestoring: true,
  token: null,
  profile: null,
  today: '',
  endReason: null,
};

/** Call this as soon as `response` arrives: it compares the server's time with the device's. */
export function createProfile({ member, firm }: Schemas['AccountRead']): Profile {
  return { member, firm, clockOffsetMs: parseInstant(firm.serverTime) - Date.now() };
}

export function getToday(profile: Profile): string {
  return getFirmDate(profile.firm, Date.now() + profile.clockOffsetMs);
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (
      _state,
      action: PayloadAction<{ token: string; profile: Profile; today: string }>,
    ) => ({ ...initialState, ...action.payload, isRestoring: false }),
    sessionEnded: (_state, action: PayloadAction<{ endReason: EndReason | null }>) => ({
      ...initialState,
      ...action.payload,
      isRestoring: false,
    }),
    profileReceived(state, action: PayloadAction<Profile>) {
      if (state.profile?.member.uid === action.payload.member.uid) state.profile = action.payload;
    },
    twoStepSetupRequired(state) {
      if (state.profile === null) return;
      state.profile.firm.requireTwoStep = true;
      state.profile.member.twoStepEnabled = false;
    },
    todayChanged(state, action: PayloadAction<string>) {
      state.today = action.payload;
    },
  },
});

export const { sessionStarted, sessionEnded, profileReceived, twoStepSetupRequired, todayChanged } =
  sessionSlice.actions;

/** The server reports that the signed-in member's account, client or firm is deleted. */
export const accountDeleted = createAction('session/accountDeleted');

export function selectMember(state: RootState): SignedInMember | undefined {
  return state.session.profile?.member;
}

export function selectServerTimeMs(state: RootState): number {
  return Date.now() + (state.session.profile?.clockOffsetMs ?? 0);
}

/** While true, the server refuses everything except the two-step set-up. */
export function selectNeedsTwoStepSetup(state: RootState): boolean {
  const { profile } = state.session;
  return (
    profile !== null &&
    profile.firm.requireTwoStep &&
    profile.member.role !== 'client' &&
    !profile.member.twoStepEnabled
  );
}
