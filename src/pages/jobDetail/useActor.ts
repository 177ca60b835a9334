import type { Actor } from '../../domain/jobRules';
import { useIsAdmin, useMember } from '../../redux/sessionHooks';

export function useActor(): Actor {
  return { uid: useMember().uid, isAdmin: useIsAdmin() };
}
