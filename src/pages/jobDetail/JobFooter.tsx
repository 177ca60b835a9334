import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Clock, TickCircle } from '../../components/icons';
import { getCurrentStep } from '../../domain/jobDates';
import { getEarlierSteps } from '../../domain/jobRules';
import type { JobReference } from '../../offline/jobs/defineJobWrite';
import { useMember } from '../../redux/sessionHooks';
import { LogTimeSheet } from '../time/LogTimeSheet';
import { TimerButton } from '../time/TimerButton';
import { useShownJob } from './JobContext';
import { RequestChangesSheet } from './RequestChangesSheet';
import { useStepCompletion } from './useStepCompletion';

function TimeButtons({
  id,
  title,
  clientName,
  onLogTime,
}: JobReference & { onLogTime(): void }): ReactElement {
  return (
    <ButtonRow>
      <TimerButton job={{ id, title, clientName }} />
      <Button label="Log time" icon={Clock} onPress={onLogTime} />
    </ButtonRow>
  );
}

interface JobFooterProps {
  /** Whether the reviewer of a job in review gets Approve instead of the time buttons. */
  showsReviewActions: boolean;
}

export function JobFooter({ showsReviewActions }: JobFooterProps): ReactElement {
  const job = useShownJob();
  const member = useMember();
  const { completeSteps } = useStepCompletion(job);
  const [sheetName, setSheetName] = useState<'time' | 'changes' | null>(null);
  const openTimeSheet = (): void => setSheetName('time');
  const closeSheet = (): void => setSheetName(null);
  const isAwaitingMe = job.status === 'inReview' && job.reviewerUid === member.uid;
  const reviewStep = isAwaitingMe ? getCurrentStep(job) : undefined;
  const earlierSteps = reviewStep ? getEarlierSteps(job, reviewStep.id) : [];

  return (
    <>
      {reviewStep && showsReviewActions ? (
        <ButtonRow>
          {earlierSteps.length > 0 && (
            <Button
              label="Request changes"
              variant="secondary"
              onPress={() => setSheetName('changes')}
            />
          )}
          <Button label="Approve" icon={TickCircle} onPress={() => completeSteps([reviewStep])} />
        </ButtonRow>
      ) : (
        <TimeButtons
          id={job.id}
          title={job.title}
          clientName={job.clientName}
          onLogTime={openTimeSheet}
        />
      )}
      {sheetName === 'time' && <LogTimeSheet job={job} onClose={closeSheet} />}
      {sheetName === 'changes' && (
        <RequestChangesSheet job={job} earlierSteps={earlierSteps} onClose={closeSheet} />
      )}
    </>
  );
}
