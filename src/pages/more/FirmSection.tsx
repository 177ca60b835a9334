import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Buildings, ChartSquare, People, Speedometer, TaskSquare } from '../../components/icons';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useStaffMembers } from '../../services/members';
import { useGetTemplatesQuery } from '../../services/templates';

/** The admins' screens. */
export function FirmSection(): ReactElement {
  const navigation = useNavigation();
  const { data: templates } = useGetTemplatesQuery();
  const activeCount = useStaffMembers().activeMembers.length;
  return (
    <>
      <SectionHeader title="Firm" />
      <RowGroup>
        <Row
          title="Templates"
          icon={TaskSquare}
          value={templates?.length.toString()}
          onPress={() => navigation.navigate('Templates')}
        />
        <Row
          title="Team"
          icon={People}
          value={activeCount > 0 ? `${activeCount} active` : undefined}
          onPress={() => navigation.navigate('Team')}
        />
        <Row title="Workload" icon={Speedometer} onPress={() => navigation.navigate('Workload')} />
        <Row title="Reports" icon={ChartSquare} onPress={() => navigation.navigate('Reports')} />
        <Row
          title="Firm details"
          icon={Buildings}
          onPress={() => navigation.navigate('FirmDetails')}
        />
      </RowGroup>
    </>
  );
}
