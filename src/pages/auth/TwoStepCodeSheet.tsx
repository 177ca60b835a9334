import { useState, type ReactElement } from 'react';
import { object } from 'yup';
import { Button } from '../../components/Button';
import { withFormErrors } from '../../components/form/withFormErrors';
import { FormSheet } from '../../components/FormSheet';
import { CodeField } from './CodeField';
import { enteredCodeSchema } from './fieldRules';

interface TwoStepCodeSheetProps {
  onClose(): void;
  onSubmit(twoStepCode: string): Promise<void>;
}

const codeSchema = object({ twoStepCode: enteredCodeSchema });

export function TwoStepCodeSheet({ onClose, onSubmit }: TwoStepCodeSheetProps): ReactElement {
  const [isRecovery, setIsRecovery] = useState(false);
  return (
    <FormSheet
      visible
      onClose={onClose}
      title="Two-step sign-in"
      submitLabel="Verify"
      initialValues={{ twoStepCode: '' }}
      validationSchema={codeSchema}
      onSubmit={withFormErrors(({ twoStepCode }) => onSubmit(twoStepCode))}
    >
      {({ resetForm }) => (
        <>
          <CodeField
            // A mounted input does not change its keyboard.
            key={String(isRecovery)}
            name="twoStepCode"
            label={isRecovery ? 'Recovery code' : 'Code'}
            hint={
              isRecovery
                ? 'Each code works once. If you have none left, an admin can reset your two-step sign-in.'
                : 'The 6 digits from your authenticator app.'
            }
            isNumeric={!isRecovery}
            autoFocus
          />
          <Button
            label={isRecovery ? 'Use my authenticator app' : 'Use a recovery code'}
            variant="text"
            onPress={() => {
              resetForm();
              setIsRecovery(!isRecovery);
            }}
          />
        </>
      )}
    </FormSheet>
  );
}
