import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { SelectField } from '../../components/form/SelectField';
import { useDebouncedValue } from '../../components/useDebouncedValue';
import { useOfflineReason } from '../../redux/connectivitySlice';
import type { Template } from '../../services/templates';
import { FREQUENCIES, getFrequencyOptions, getLeadDayOptions } from '../schedules/frequencies';
import { SchedulePreview } from '../schedules/SchedulePreview';
import { getScheduleName, type NewJobValues } from './newJobValues';

export function RepeatFields({ templates }: { templates: Template[] }): ReactElement {
  const { values, errors, setValues } = useFormikContext<NewJobValues>();
  const { frequency, dueDate, jobType, taxForm, taxYear, quarter } = values;
  const offlineReason = useOfflineReason('set up a recurring job');
  const name = useDebouncedValue(errors.title ? null : getScheduleName(values, templates));
  const missingDateHint =
    frequency && !dueDate ? 'Choose the first due date to see the next ones.' : undefined;

  return (
    <>
      <SelectField
        name="frequency"
        label="Repeat"
        options={[{ value: null, label: 'Does not repeat' }, ...getFrequencyOptions(taxForm)]}
        disabled={offlineReason !== undefined && frequency === null}
        hint={frequency ? missingDateHint : offlineReason}
        onChange={(value) => {
          const leadDays = value ? FREQUENCIES[value].defaultLeadDays : 0;
          void setValues({ ...values, frequency: value, leadDays });
        }}
      />
      {frequency && dueDate && !offlineReason && (
        <SchedulePreview
          title="This job and the next ones"
          request={{
            frequency,
            firstDueDate: dueDate,
            name,
            jobType,
            taxForm,
            taxYear,
            quarter,
            fiscalYearEndMonth: values.client?.fiscalYearEndMonth,
          }}
        />
      )}
      {frequency && (
        <SelectField
          name="leadDays"
          label="Create each job"
          options={getLeadDayOptions(values.leadDays)}
        />
      )}
    </>
  );
}
