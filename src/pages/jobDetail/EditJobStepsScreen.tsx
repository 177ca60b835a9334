import type { StaticScreenProps } from '@react-navigation/native';
import { Formik, type FormikHelpers } from 'formik';
import { type ReactElement, useState } from 'react';
import { object } from 'yup';

import { describeErrorCode } from '../../api/errorWording';
import type { Job } from '../../api/types';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { FormFooter } from '../../components/form/FormFooter';
import { StepListField, stepListSchema } from '../../components/form/StepListField';
import { withFormErrors } from '../../components/form/withFormErrors';
import { Screen } from '../../components/Screen';
import type { EditableStep } from '../../components/StepListEditor';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useScreenExit } from '../../components/useScreenExit';
import { findRefusal } from '../../domain/jobRules';
import { buildStepEdits } from '../../domain/stepEdits';
import { describeJob } from '../../offline/jobs/defineJobWrite';
import { editSteps } from '../../offline/jobs/jobWrites';
import { useFormWrite } from '../../offline/useWrite';
import { JobLoader } from './JobLoader';
import type { JobDetailRouteParams } from './routeParams';
import { useActor } from './useActor';

interface StepsValues {
  steps: EditableStep[];
}

const stepsSchema = object({ steps: stepListSchema });

export function EditJobStepsScreen({
  route,
}: StaticScreenProps<JobDetailRouteParams['EditJobSteps']>): ReactElement {
  return <JobLoader jobId={route.params.jobId}>{(job) => <StepsForm job={job} />}</JobLoader>;
}

function StepsForm({ job }: { job: Job }): ReactElement {
  const { closeScreen } = useScreenExit();
  const actor = useActor();
  const saveEdits = useFormWrite(editSteps);
  // Edits are relative to the steps at opening, so what a colleague changes meanwhile is kept.
  const [initialSteps] = useState(job.steps);
  const mayChangeReviews = actor.isAdmin || actor.uid === job.reviewerUid;
  const [initialValues] = useState<StepsValues>(() => ({
    steps: initialSteps.map(({ id, title, needsReview, doneAt }) => ({
      id,
      title,
      needsReview,
      isLocked: doneAt !== null,
      isReviewLocked: needsReview && !mayChangeReviews,
    })),
  }));

  async function submitSteps(
    values: StepsValues,
    helpers: FormikHelpers<StepsValues>,
  ): Promise<void> {
    const drafts = values.steps.map((step) => ({ ...step, title: step.title.trim() }));
    const edits = buildStepEdits(initialSteps, drafts);
    if (edits.length > 0) {
      const refusal = findRefusal(job, { type: 'editSteps', edits }, actor);
      if (refusal) {
        helpers.setStatus(describeErrorCode(refusal));
        return;
      }
      await saveEdits({ job, edits });
      showToast('Steps saved');
    }
    closeScreen();
  }

  return (
    <Formik
      initialValues={initialValues}
      validationSchema={stepsSchema}
      onSubmit={withFormErrors(submitSteps)}
    >
      <Screen
        title="Edit steps"
        subtitle={describeJob(job)}
        footer={<FormFooter label="Save steps" />}
      >
        <StepListField />
        <Text variant="caption" align="center">
          Changes apply to this job only. To change a step that is done, untick it first.
        </Text>
        <DiscardGuard />
      </Screen>
    </Formik>
  );
}
