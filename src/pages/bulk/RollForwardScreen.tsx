import { useNavigation } from '@react-navigation/native';
import { Formik } from 'formik';
import { type ReactElement, useState } from 'react';

import type { Schemas } from '../../api/types';
import { Card } from '../../components/Card';
import { SelectField } from '../../components/form/SelectField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Calendar, Forward, People, TaskSquare } from '../../components/icons';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { getYear } from '../../domain/calendarDate';
import { listTaxYears } from '../../domain/taxPeriods';
import { useToday } from '../../redux/clock';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { BulkConfirmSheet } from './BulkConfirmSheet';

type RollForwardValues = Schemas['RollForwardRequest'];

const RETURN_OPTIONS = [
  { value: null, label: 'All returns' },
  { value: 'individualReturn', label: 'Individual returns' },
  { value: 'businessReturn', label: 'Business returns' },
];

const LAST_MONTH_OF_SEASON = '10';

/** After October's extended deadline, a firm prepares the season that starts in January. */
function getUpcomingTaxYear(today: string): number {
  return getYear(today) - (today.slice(5, 7) > LAST_MONTH_OF_SEASON ? 0 : 1);
}

export function RollForwardScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const offlineReason = useOfflineReason('roll returns forward');
  const [data, setData] = useState<RollForwardValues>();
  const yearOptions = listTaxYears(today)
    .slice(0, -1)
    .map((value) => ({ value, label: `${value - 1} to ${value}` }));

  return (
    <Formik<RollForwardValues>
      initialValues={{ taxYear: getUpcomingTaxYear(today), jobType: null }}
      onSubmit={async (values) => setData(values)}
    >
      <Screen
        title="Roll returns forward"
        subtitle="Start a season from the last one"
        footer={<SubmitButton label="Continue" disabledReason={offlineReason} />}
      >
        <Card variant="summary">
          <SelectField name="taxYear" label="Tax year" options={yearOptions} />
          <SelectField name="jobType" label="Returns" options={RETURN_OPTIONS} />
        </Card>
        <SectionHeader title="What each client gets" />
        <RowGroup>
          <Row
            icon={TaskSquare}
            tone="accent"
            title="The same steps and budget"
            subtitle="With nothing ticked"
          />
          <Row
            icon={People}
            tone="info"
            title="The same assignee and reviewer"
            subtitle="An admin replaces anyone disabled"
          />
          <Row
            icon={Calendar}
            tone="success"
            title="The new federal deadline"
            subtitle="Extensions don’t carry over"
          />
          <Row
            icon={Forward}
            tone="neutral"
            title="No duplicates"
            subtitle="Clients who have the return are skipped"
          />
        </RowGroup>
        {data && (
          <BulkConfirmSheet
            request={{ url: '/jobs/bulk/roll-forward', data }}
            title="Roll returns forward"
            subtitle={`From tax year ${data.taxYear - 1} to ${data.taxYear}`}
            verb="Create"
            outcome="created"
            onCancel={() => setData(undefined)}
            onDone={navigation.goBack}
          />
        )}
      </Screen>
    </Formik>
  );
}
