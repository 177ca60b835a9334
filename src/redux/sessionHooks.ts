import type { Firm, SignedInMember } from '../api/types';
import { useAppSelector } from './hooks';
import { selectMember } from './sessionSlice';

export function useMember(): SignedInMember {
  const member = useAppSelector(selectMember);
  if (member === undefined) throw new Error('useMember was called while signed out');
  return member;
}

export function useFirm(): Firm {
  const firm = useAppSelector((state) => state.session.profile?.firm);
  if (firm === undefined) throw new Error('useFirm was called while signed out');
  return firm;
}

export function useIsAdmin(): boolean {
  return useAppSelector((state) => selectMember(state)?.role === 'admin');
}
