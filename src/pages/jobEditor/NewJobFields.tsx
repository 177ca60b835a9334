import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import type { JobType } from '../../api/types';
import { Card } from '../../components/Card';
import { DurationField } from '../../components/form/DurationField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { JOB_TYPE_OPTIONS } from '../../components/jobAppearance';
import { CALENDAR_YEAR_END_MONTH } from '../../domain/taxPeriods';
import { useToday } from '../../redux/clock';
import type { Template } from '../../services/templates';
import { ClientPickerField } from '../clients/ClientPickerField';
import { DueDateField } from './DueDateField';
import { applyClient, applyWork, type NewJobValues } from './newJobValues';
import { PeopleFields } from './PeopleFields';
import { RepeatFields } from './RepeatFields';
import type { JobOptions } from './useJobOptions';
import { QuarterField, TaxYearField, TemplateField, TypeAndYearRow } from './WorkFields';
import { buildDefaultTitle, buildWorkValues, findOnlyTemplate } from './workValues';

const NO_CLIENT_LABEL = 'No client (the firm’s own work)';

function describeTitle({ isFirmWork, frequency }: NewJobValues): string {
  const audience = isFirmWork ? 'No client sees this job.' : 'The client sees this title.';
  return frequency ? `${audience} Each job’s period goes in front.` : audience;
}

export function NewJobFields({ templates, members }: JobOptions): ReactElement {
  const today = useToday();
  const { values, setValues } = useFormikContext<NewJobValues>();
  // The server takes the tax year of a weekly, monthly or quarterly job from its period.
  const hasTaxYear = !values.frequency || values.frequency === 'yearly' || values.taxForm !== null;

  function chooseWork(jobType: JobType, template: Template | undefined): void {
    void setValues(applyWork(values, buildWorkValues(jobType, template, today, values)));
  }

  return (
    <>
      <Card variant="summary">
        <ClientPickerField
          name="client"
          label="Client"
          value={values.isFirmWork ? { id: '', name: NO_CLIENT_LABEL } : values.client}
          noneLabel={NO_CLIENT_LABEL}
          onChange={(client) => void setValues(applyClient(values, client, templates, today))}
        />
        <TypeAndYearRow
          jobTypeField={
            <SelectField
              name="jobType"
              label="Job type"
              options={JOB_TYPE_OPTIONS}
              disabled={values.isFirmWork}
              onChange={(jobType) => chooseWork(jobType, findOnlyTemplate(templates, jobType))}
            />
          }
          taxYearField={
            hasTaxYear && (
              <TaxYearField
                onChange={(taxYear) =>
                  void setValues({ ...values, taxYear, isTaxYearChosen: true })
                }
              />
            )
          }
        />
        <TemplateField
          templates={templates}
          onChange={(template) =>
            chooseWork(values.isFirmWork ? 'other' : template.jobType, template)
          }
        />
        <QuarterField />
      </Card>
      <Card variant="summary">
        <PeopleFields members={members} />
        <DueDateField
          fiscalYearEndMonth={values.client?.fiscalYearEndMonth ?? CALENDAR_YEAR_END_MONTH}
        />
        <RepeatFields templates={templates} />
      </Card>
      <Card variant="summary">
        <TextField
          name="title"
          label="Title"
          placeholder={
            values.frequency ? 'Named after its period' : buildDefaultTitle(values, templates)
          }
          hint={describeTitle(values)}
          returnKeyType="done"
        />
        <DurationField name="budgetMinutes" label="Time budget" placeholder="None" />
      </Card>
    </>
  );
}
