import { getIn, useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { array, object } from 'yup';

import { createShortTextSchema } from '../../domain/fieldRules';
import { type EditableStep, StepListEditor } from '../StepListEditor';

export const stepListSchema = array(
  object({ title: createShortTextSchema('Name this step, or remove it.') }),
);

/** Edits the form's `steps`. Title errors show after the first submit. */
export function StepListField(): ReactElement {
  const { values, errors, submitCount, setFieldValue, setStatus } = useFormikContext<{
    steps: EditableStep[];
  }>();
  const titleErrors = values.steps.map((_, index) => getIn(errors, `steps.${index}.title`));
  return (
    <StepListEditor
      steps={values.steps}
      errors={submitCount > 0 ? titleErrors : undefined}
      onChange={(steps) => {
        setStatus(undefined);
        void setFieldValue('steps', steps);
      }}
    />
  );
}
