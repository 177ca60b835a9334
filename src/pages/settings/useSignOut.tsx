import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { formatCount } from '../../domain/plural';
import { useUnsentCount } from '../../offline/queueHooks';
import { saveState } from '../../offline/saveState';
import { signOut } from '../../offline/sessionLifecycle';
import { useAppDispatch } from '../../redux/hooks';
import { useTimer } from '../time/useTimer';

interface SignOut {
  /** Signs out, or opens `signOutSheet` while changes are unsent. */
  requestSignOut(): void;
  signOutSheet: ReactElement;
}

export function useSignOut(): SignOut {
  const dispatch = useAppDispatch();
  const unsentCount = useUnsentCount();
  const { stop: stopTimer } = useTimer();
  const [isConfirming, setIsConfirming] = useState(false);

  function endSession(): void {
    stopTimer();
    // Queues the stopped timer for storage before the sign-out closes it.
    void dispatch(saveState());
    dispatch(signOut());
  }

  return {
    requestSignOut: () => (unsentCount > 0 ? setIsConfirming(true) : endSession()),
    signOutSheet: (
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={unsentCount > 0 ? `${formatCount(unsentCount, 'change')} not sent yet` : 'All sent'}
        message="Unsent changes stay on this phone. Nobody else sees them until you sign in here again."
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        destructive
        onConfirm={endSession}
      />
    ),
  };
}
