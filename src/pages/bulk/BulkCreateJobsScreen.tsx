import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { Formik } from 'formik';
import { type ReactElement, useState } from 'react';

import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { useToday } from '../../redux/clock';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { useIsAdmin } from '../../redux/sessionHooks';
import type { BulkRequest } from '../../services/bulk';
import type { Template } from '../../services/templates';
import { FormFooter } from '../../components/form/FormFooter';
import { PendingScreen } from '../../components/PendingScreen';
import { PeopleFields } from '../jobEditor/PeopleFields';
import { useDefaultPeople } from '../jobEditor/peopleValues';
import { type JobOptions, useJobOptions } from '../jobEditor/useJobOptions';
import { QuarterField, TaxYearField, TemplateField } from '../jobEditor/WorkFields';
import { buildDefaultTitle, buildWorkValues } from '../jobEditor/workValues';
import { BulkConfirmSheet } from './BulkConfirmSheet';
import {
  type BulkCreateValues,
  createBulkCreateSchema,
  createInitialValues,
  getDefaultScope,
  hasFederalDeadline,
  toBulkRequest,
} from './bulkCreateValues';
import { ClientScopeFields } from './ClientScopeFields';
import type { BulkRouteParams } from './routeParams';

type Params = BulkRouteParams['BulkCreateJobs'];

const TITLE = 'Create many jobs';

function BulkCreateForm({
  templates,
  members,
  params,
}: JobOptions & { params: Params }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const isAdmin = useIsAdmin();
  const offlineReason = useOfflineReason('create many jobs at once');
  const [defaultPeople] = useDefaultPeople(members);
  const [initialValues] = useState(() =>
    createInitialValues(params, defaultPeople, templates, today),
  );
  const [request, setRequest] = useState<BulkRequest>();

  function applyTemplate(values: BulkCreateValues, template: Template): BulkCreateValues {
    const hasDefaultScope =
      values.markedClientIds.length === 0 && values.clientScope === getDefaultScope(values.jobType);
    return {
      ...values,
      ...buildWorkValues(template.jobType, template, today, values),
      clientScope: hasDefaultScope ? getDefaultScope(template.jobType) : values.clientScope,
    };
  }

  return (
    <Formik
      initialValues={initialValues}
      validationSchema={createBulkCreateSchema(isAdmin)}
      onSubmit={async (values) => setRequest(toBulkRequest(values, templates))}
    >
      {({ values, dirty, setValues }) => (
        <Screen
          title={TITLE}
          subtitle="One template, one job for each client"
          footer={<FormFooter label="Continue" disabledReason={offlineReason} />}
        >
          <Card variant="summary">
            <TemplateField
              templates={templates}
              onChange={(template) => void setValues(applyTemplate(values, template))}
            />
            <TaxYearField
              onChange={(taxYear) => void setValues({ ...values, taxYear, isTaxYearChosen: true })}
            />
            <QuarterField />
            <ClientScopeFields />
          </Card>
          <Card variant="summary">
            <PeopleFields members={members} />
            <DateField
              name="dueDate"
              label="Due date"
              today={today}
              clearable
              placeholder={hasFederalDeadline(values) ? 'Each client’s deadline' : undefined}
              hint={
                hasFederalDeadline(values) && !values.dueDate
                  ? `Federal deadline for Form ${values.taxForm}`
                  : undefined
              }
              hintTone="success"
            />
            <TextField
              name="title"
              label="Title"
              placeholder={buildDefaultTitle(values, templates)}
              hint="Clients see this title."
              returnKeyType="done"
            />
          </Card>
          {request && (
            <BulkConfirmSheet
              request={request}
              title="Create jobs"
              subtitle={values.title.trim() || buildDefaultTitle(values, templates)}
              verb="Create"
              outcome="created"
              onCancel={() => setRequest(undefined)}
              onDone={navigation.goBack}
            />
          )}
          <DiscardGuard hasUnsavedChanges={dirty && !request} />
        </Screen>
      )}
    </Formik>
  );
}

export function BulkCreateJobsScreen({ route }: StaticScreenProps<Params>): ReactElement {
  const { options, error, refetch } = useJobOptions();
  if (!options) return <PendingScreen title={TITLE} error={error} onRetry={refetch} />;
  return <BulkCreateForm {...options} params={route.params} />;
}
