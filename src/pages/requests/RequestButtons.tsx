import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Call } from '../../components/icons';
import { PendingMark } from '../../components/PendingMark';
import { useWriteState } from '../../offline/queueHooks';
import { useMember } from '../../redux/sessionHooks';
import type { ClientRequest } from '../../services/requests';
import { NotSavedNotice } from '../notSaved/NotSavedNotice';
import type { RequestActions } from './useRequestSheets';

interface RequestButtonsProps {
  request: ClientRequest;
  actions: RequestActions;
}

function OpenRequestButtons({ request, actions }: RequestButtonsProps): ReactElement {
  const answerRequest = (): void => actions.onAnswer(request);
  if (useMember().role === 'client') return <Button label="Answer" onPress={answerRequest} />;
  return (
    <ButtonRow>
      <Button
        label="Phone answer"
        icon={Call}
        variant="secondary"
        size="small"
        onPress={answerRequest}
      />
      <Button
        label="Withdraw"
        variant="secondary"
        size="small"
        onPress={() => actions.onWithdraw(request)}
      />
    </ButtonRow>
  );
}

/** The end of a request's card: its write state, and what the member can do while it is open. */
export function RequestButtons(props: RequestButtonsProps): ReactElement {
  const { id, state } = props.request;
  const writeState = useWriteState(id);
  if (writeState === 'notSaved') return <NotSavedNotice itemId={id} />;
  return (
    <>
      {writeState === 'pending' && <PendingMark />}
      {state === 'open' && <OpenRequestButtons {...props} />}
    </>
  );
}
