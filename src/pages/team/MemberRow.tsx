import type { ReactElement } from 'react';
import type { Member } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { useHasLargeText } from '../../components/useHasLargeText';
import { useMember } from '../../redux/sessionHooks';
import { ROLE_LABELS } from './roles';

interface MemberRowProps {
  member: Member;
  onPress?(): void;
}

export function MemberRow({ member, onPress }: MemberRowProps): ReactElement {
  const isCaller = useMember().uid === member.uid;
  const title = isCaller ? `${member.displayName} (you)` : member.displayName;
  const roleLabel = ROLE_LABELS[member.role];
  const activeTone = isCaller ? 'accent' : undefined;
  const isStaff = member.role !== 'client';
  const hasLargeText = useHasLargeText();
  return (
    <Row
      title={title}
      subtitle={member.email ?? 'Account deleted'}
      emailLine="subtitle"
      label={`${title}, ${roleLabel}, ${member.active ? 'active' : 'disabled'}`}
      leading={<Avatar name={member.displayName} tone={member.active ? activeTone : 'neutral'} />}
      value={isStaff && hasLargeText ? roleLabel : undefined}
      trailing={
        isStaff && !hasLargeText ? (
          <Badge
            label={roleLabel}
            tone={member.active && member.role === 'admin' ? 'accent' : 'neutral'}
          />
        ) : undefined
      }
      onPress={onPress}
    />
  );
}
