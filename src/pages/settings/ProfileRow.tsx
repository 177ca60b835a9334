import type { ReactElement } from 'react';

import { Avatar } from '../../components/Avatar';
import { Row } from '../../components/Row';
import { useIsCompact } from '../../components/useIsCompact';
import { useMember } from '../../redux/sessionHooks';
import { ROLE_LABELS } from '../team/roles';

/** The signed-in member's name, role and email. */
export function ProfileRow({ label, onPress }: { label?: string; onPress(): void }): ReactElement {
  const { displayName, email, role } = useMember();
  const isCompact = useIsCompact();
  return (
    <Row
      title={displayName}
      subtitle={isCompact && email ? email : `${ROLE_LABELS[role]} · ${email}`}
      emailLine="subtitle"
      label={label}
      leading={<Avatar name={displayName} size="large" tone="accent" />}
      onPress={onPress}
    />
  );
}
