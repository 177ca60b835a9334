import type { ReactElement } from 'react';
import { object } from 'yup';

import type { Job } from '../../api/types';
import { DateField } from '../../components/form/DateField';
import { SelectField } from '../../components/form/SelectField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { withFormErrors } from '../../components/form/withFormErrors';
import { FormSheet } from '../../components/FormSheet';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/toast';
import { createLongTextSchema } from '../../domain/fieldRules';
import { createId } from '../../domain/ids';
import { isJobOpen } from '../../domain/jobDates';
import { useJobList } from '../../offline/jobs/jobHooks';
import { createRequest } from '../../offline/messages/requestWrites';
import { useThread } from '../../offline/messages/threadHooks';
import { useFormWrite } from '../../offline/useWrite';
import { useToday } from '../../redux/clock';
import type { Thread } from '../../services/threads';

interface RequestFormProps {
  threadId: string;
  clientId: string;
  clientName: string;
  /** Links the request to this job. Without it, the form offers the client's open jobs. */
  job: Job | undefined;
  onClose(): void;
}

interface RequestValues {
  question: string;
  dueDate: string | null;
  jobId: string | null;
  setAwaitingClient: boolean;
}

const requestSchema = object({ question: createLongTextSchema('Write your question.') });

function canAwaitClient(job: Job | undefined): boolean {
  return job !== undefined && isJobOpen(job) && job.status !== 'awaitingClient';
}

function RequestForm({ job, onClose, ...recipient }: RequestFormProps): ReactElement {
  const today = useToday();
  const saveRequest = useFormWrite(createRequest);
  const { thread } = useThread(recipient.threadId);
  const { jobs: openJobs = [] } = useJobList({ clientId: recipient.clientId, open: true });
  const findJob = (jobId: string | null): Job | undefined =>
    job ?? openJobs.find(({ id }) => id === jobId);

  async function submitRequest(values: RequestValues): Promise<void> {
    const linkedJob = findJob(values.jobId);
    const outcome = await saveRequest({
      request: {
        ...recipient,
        id: createId(),
        question: values.question.trim(),
        dueDate: values.dueDate || null,
        jobId: linkedJob?.id ?? null,
        jobTitle: linkedJob?.title ?? null,
      },
      setAwaitingClient: values.setAwaitingClient && canAwaitClient(linkedJob),
    });
    showToast(outcome === 'saved' ? 'Request sent' : 'Request will send when you’re back online');
    onClose();
  }

  return (
    <FormSheet<RequestValues>
      visible
      onClose={onClose}
      title="Send a request"
      subtitle={[recipient.clientName, job?.title].filter(Boolean).join(' · ')}
      submitLabel="Send request"
      initialValues={{ question: '', dueDate: null, jobId: null, setAwaitingClient: true }}
      validationSchema={requestSchema}
      onSubmit={withFormErrors(submitRequest)}
    >
      {({ values }) => (
        <>
          {thread?.hasPortalMember === false && (
            <Notice message="This client has no portal login yet. They’ll see the request once they accept an invite." />
          )}
          <TextField
            name="question"
            label="Question"
            placeholder="What do you need from the client?"
            multiline
            autoFocus
          />
          <DateField
            name="dueDate"
            label="Due date"
            placeholder="No due date"
            hint="The client gets one reminder on that day."
            today={today}
            minimumDate={today}
            clearable
          />
          {!job && openJobs.length > 0 && (
            <SelectField<string | null>
              name="jobId"
              label="Job"
              options={[
                { value: null, label: 'Not for one job' },
                ...openJobs.map(({ id, title }) => ({ value: id, label: title })),
              ]}
            />
          )}
          {canAwaitClient(findJob(values.jobId)) && (
            <SwitchField
              name="setAwaitingClient"
              label="Set the job to Awaiting client"
              hint="It resumes by itself when the request is answered."
            />
          )}
        </>
      )}
    </FormSheet>
  );
}

interface SendRequestSheetProps {
  visible: boolean;
  onClose(): void;
  /** The client's thread, when the request does not start from `job`. */
  thread?: Thread;
  job?: Job;
}

export function SendRequestSheet({
  visible,
  thread,
  job,
  onClose,
}: SendRequestSheetProps): ReactElement | null {
  const threadId = thread?.id ?? job?.clientThreadId;
  const { clientId, clientName } = thread ?? job ?? {};
  if (!visible || !threadId || !clientId || !clientName) return null;
  const formProps = { threadId, clientId, clientName, job, onClose };
  return <RequestForm {...formProps} />;
}
