import { toActor, type Actor } from '../../domain/jobRules';
import { useMember } from '../../redux/sessionHooks';

export function useActor(): Actor {
  return toActor(useMember());
}
