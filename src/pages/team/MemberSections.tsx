import { useState, type ReactElement, type ReactNode } from 'react';
import type { Member } from '../../api/types';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useIsAdmin } from '../../redux/sessionHooks';
import type { Invite } from '../../services/invites';
import { InviteRow } from './InviteRow';
import { MemberRow } from './MemberRow';
import { MemberSheets } from './MemberSheets';

function Section({ title, rows }: { title: string; rows: ReactElement[] }): ReactNode {
  return (
    rows.length > 0 && (
      <>
        <SectionHeader title={title} />
        <RowGroup>{rows}</RowGroup>
      </>
    )
  );
}

interface MemberSectionsProps {
  members: Member[];
  invites: Invite[];
}

export function MemberSections({ members, invites }: MemberSectionsProps): ReactElement {
  const isAdmin = useIsAdmin();
  const [selectedUid, setSelectedUid] = useState<string | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const selectedMember = members.find(({ uid }) => uid === selectedUid);
  const activeMembers = members.filter(({ active }) => active);
  const activeAdmins = activeMembers.filter(({ role }) => role === 'admin');

  function renderMember(member: Member): ReactElement {
    const openMenu = (): void => {
      setSelectedUid(member.uid);
      setIsMenuOpen(true);
    };
    return <MemberRow key={member.uid} member={member} onPress={isAdmin ? openMenu : undefined} />;
  }

  return (
    <>
      <Section title="Active" rows={activeMembers.map(renderMember)} />
      <Section
        title="Invited"
        rows={invites.map((invite) => (
          <InviteRow key={invite.id} invite={invite} />
        ))}
      />
      <Section title="Disabled" rows={members.filter(({ active }) => !active).map(renderMember)} />
      {selectedMember && (
        <MemberSheets
          key={selectedMember.uid}
          member={selectedMember}
          isLastAdmin={selectedMember.role === 'admin' && activeAdmins.length === 1}
          isMenuOpen={isMenuOpen}
          onCloseMenu={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
