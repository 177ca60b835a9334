import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { CloseCircle, Pause, Play } from '../../components/icons';
import { showResultToast } from '../../components/showResultToast';
import { useIsOnline } from '../../redux/connectivitySlice';
import { type Schedule, useUpdateScheduleMutation } from '../../services/schedules';

const TOAST_BY_STATE: Record<Schedule['state'], string> = {
  active: 'Recurring job resumed',
  paused: 'Recurring job paused',
  ended: 'Recurring job ended',
};

export function ScheduleStateButtons({ schedule }: { schedule: Schedule }): ReactElement {
  const isOnline = useIsOnline();
  const [updateSchedule] = useUpdateScheduleMutation();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const isPaused = schedule.state === 'paused';

  async function setState(state: Schedule['state']): Promise<void> {
    const request = updateSchedule({ id: schedule.id, changes: { state } }).unwrap();
    await showResultToast(request, TOAST_BY_STATE[state]);
    setIsConfirmingEnd(false);
  }

  return (
    <>
      <ButtonRow>
        <Button
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? Play : Pause}
          variant="secondary"
          size="small"
          disabled={!isOnline}
          onPress={() => setState(isPaused ? 'active' : 'paused')}
        />
        <Button
          label="End"
          icon={CloseCircle}
          variant="secondary"
          size="small"
          disabled={!isOnline}
          onPress={() => setIsConfirmingEnd(true)}
        />
      </ButtonRow>
      <ConfirmSheet
        visible={isConfirmingEnd}
        title="End this recurring job?"
        message="No more jobs will be created, and it can’t be resumed. The jobs it has already created stay."
        confirmLabel="End recurring job"
        destructive
        onConfirm={() => setState('ended')}
        onClose={() => setIsConfirmingEnd(false)}
      />
    </>
  );
}
