import type { Member } from '../../api/types';
import { useMember } from '../../redux/sessionHooks';
import { useStaffMembers } from '../../services/members';

/** Returns the active staff other than the signed-in member. */
export function useColleagues(): Member[] {
  const { uid } = useMember();
  return useStaffMembers().activeMembers.filter((member) => member.uid !== uid);
}
