import { useState } from 'react';

import { createId } from '../../domain/ids';
import { createJob } from '../../offline/jobs/jobWrites';
import { useFormWrite } from '../../offline/useWrite';
import { useCreateScheduleMutation } from '../../services/schedules';
import type { Template } from '../../services/templates';
import { getScheduleName, type NewJobValues } from './newJobValues';
import { buildDefaultTitle } from './workValues';

/**
 * Returns a function that creates the job and resolves with its id, or rejects with an `ApiError`.
 * A single job goes through the write queue; a repeating one goes straight to the server.
 */
export function useCreateJob(
  templates: Template[],
): (values: NewJobValues, dueDate: string) => Promise<string> {
  const [id] = useState(createId);
  const saveJob = useFormWrite(createJob);
  const [createSchedule] = useCreateScheduleMutation();

  return async (values, dueDate) => {
    const { client, steps, frequency, leadDays } = values;
    const { jobType, taxYear, taxForm, quarter, assigneeUid, reviewerUid, budgetMinutes } = values;
    const body = {
      id,
      clientId: client?.id ?? null,
      jobType,
      taxYear,
      taxForm,
      quarter,
      assigneeUid,
      reviewerUid,
      dueDate,
      budgetMinutes,
    };
    if (frequency) {
      const name = getScheduleName(values, templates);
      await createSchedule({ ...body, steps, frequency, leadDays, name }).unwrap();
    } else {
      const title = values.title.trim() || buildDefaultTitle(values, templates);
      await saveJob({
        body: { ...body, title, threadId: createId(), stepIds: steps.map(() => createId()) },
        steps,
        clientName: client?.name ?? null,
        clientThreadId: client?.threadId ?? null,
      });
    }
    return id;
  };
}
