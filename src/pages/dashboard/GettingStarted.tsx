import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Add, Briefcase, Profile2User, TaskSquare, UserAdd } from '../../components/icons';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useIsAdmin } from '../../redux/sessionHooks';

/** The Dashboard of a firm that has no job yet. */
export function GettingStarted(): ReactElement {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  return (
    <>
      <EmptyState
        icon={Briefcase}
        title="No jobs yet"
        message="Pick a client and a template, and the steps are laid out for you."
        action={{ label: 'Create job', icon: Add, onPress: () => navigation.navigate('JobEditor') }}
      />
      <SectionHeader title={isAdmin ? 'Set up your firm' : 'Get started'} />
      <RowGroup>
        <Row
          title="Add your clients"
          subtitle="One by one, or from a spreadsheet"
          icon={Profile2User}
          tone="info"
          onPress={() => navigation.navigate('StaffTabs', { screen: 'Clients' })}
        />
        {isAdmin && (
          <Row
            title="Invite your team"
            subtitle="Preparers and reviewers"
            icon={UserAdd}
            tone="waiting"
            onPress={() => navigation.navigate('Team')}
          />
        )}
        {isAdmin && (
          <Row
            title="Look over your templates"
            subtitle="Tax, bookkeeping, payroll and advisory"
            icon={TaskSquare}
            tone="success"
            onPress={() => navigation.navigate('Templates')}
          />
        )}
      </RowGroup>
    </>
  );
}
