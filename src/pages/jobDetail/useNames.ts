import { getFirstName } from '../../domain/names';
import { useMember } from '../../redux/sessionHooks';
import { useMemberName } from '../../services/members';

export interface Names {
  getFullName(uid: string): string;
  /** The first name, or "You" for the signed-in member. */
  getShortName(uid: string | null): string;
}

export function useNames(): Names {
  const member = useMember();
  const getFullName = useMemberName();
  return {
    getFullName,
    getShortName(uid) {
      if (uid === member.uid) return 'You';
      return uid ? getFirstName(getFullName(uid)) : 'The reviewer';
    },
  };
}
