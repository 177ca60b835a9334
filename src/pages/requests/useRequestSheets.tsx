import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { closeRequest } from '../../offline/messages/requestWrites';
import { useQueuedWrite } from '../../offline/useWrite';
import type { ClientRequest } from '../../services/requests';
import { AnswerSheet } from './AnswerSheet';

export interface RequestActions {
  onAnswer(request: ClientRequest): void;
  onWithdraw(request: ClientRequest): void;
}

/** The screen renders `sheets`, so that typed text outlives a card that moves or is recycled. */
export function useRequestSheets(): { actions: RequestActions; sheets: ReactNode } {
  const [requestToAnswer, setRequestToAnswer] = useState<ClientRequest>();
  const [requestToWithdraw, setRequestToWithdraw] = useState<ClientRequest>();
  const queueClose = useQueuedWrite(closeRequest);
  const actions = { onAnswer: setRequestToAnswer, onWithdraw: setRequestToWithdraw };

  async function withdrawRequest({ id: requestId, question }: ClientRequest): Promise<void> {
    await queueClose({ requestId, question, answer: null });
    setRequestToWithdraw(undefined);
  }

  const sheets = (
    <>
      {requestToAnswer && (
        <AnswerSheet request={requestToAnswer} onClose={() => setRequestToAnswer(undefined)} />
      )}
      {requestToWithdraw && (
        <ConfirmSheet
          visible
          onClose={() => setRequestToWithdraw(undefined)}
          title="Withdraw this request?"
          message={`${requestToWithdraw.clientName} will no longer be asked “${requestToWithdraw.question}”`}
          confirmLabel="Withdraw request"
          destructive
          onConfirm={() => withdrawRequest(requestToWithdraw)}
        />
      )}
    </>
  );
  return { actions, sheets };
}
