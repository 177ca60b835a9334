import type { ReactElement } from 'react';
import { object } from 'yup';

import { TextField } from '../../components/form/TextField';
import { withFormErrors } from '../../components/form/withFormErrors';
import { FormSheet } from '../../components/FormSheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { createLongTextSchema } from '../../domain/fieldRules';
import { closeRequest } from '../../offline/messages/requestWrites';
import { useFormWrite } from '../../offline/useWrite';
import { useMember } from '../../redux/sessionHooks';
import type { ClientRequest } from '../../services/requests';

interface AnswerValues {
  answer: string;
}

const answerSchema = object({ answer: createLongTextSchema('Write the answer.') });

const CLIENT_WORDING = {
  title: 'Answer the request',
  label: 'Your answer',
  hint: undefined,
  submitLabel: 'Send answer',
  savedMessage: 'Answer sent',
};

const STAFF_WORDING = {
  title: 'Record a phone answer',
  label: 'What the client said',
  hint: 'The client can see this answer in the thread.',
  submitLabel: 'Record answer',
  savedMessage: 'Answer recorded',
};

interface AnswerSheetProps {
  request: ClientRequest;
  onClose(): void;
}

/** The client's answer or, for staff, the record of an answer given by phone. */
export function AnswerSheet({ request, onClose }: AnswerSheetProps): ReactElement {
  const wording = useMember().role === 'client' ? CLIENT_WORDING : STAFF_WORDING;
  const saveAnswer = useFormWrite(closeRequest);

  async function submitAnswer({ answer }: AnswerValues): Promise<void> {
    const { id: requestId, question } = request;
    const outcome = await saveAnswer({ requestId, question, answer: answer.trim() });
    showToast(
      outcome === 'saved' ? wording.savedMessage : 'Answer will send when you’re back online',
    );
    onClose();
  }

  return (
    <FormSheet<AnswerValues>
      visible
      onClose={onClose}
      title={wording.title}
      submitLabel={wording.submitLabel}
      initialValues={{ answer: '' }}
      validationSchema={answerSchema}
      onSubmit={withFormErrors(submitAnswer)}
    >
      <Text variant="rowTitle">{request.question}</Text>
      <TextField name="answer" label={wording.label} hint={wording.hint} multiline autoFocus />
    </FormSheet>
  );
}
