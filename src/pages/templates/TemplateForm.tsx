import { useNavigation } from '@react-navigation/native';
import { Formik } from 'formik';
import { type ReactElement, useState } from 'react';

import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { DurationField } from '../../components/form/DurationField';
import { FieldRow } from '../../components/form/FieldRow';
import { SelectField } from '../../components/form/SelectField';
import { StepListField } from '../../components/form/StepListField';
import { TextField } from '../../components/form/TextField';
import { withFormErrors } from '../../components/form/withFormErrors';
import { JOB_TYPE_OPTIONS, OPTIONAL_TAX_FORM_OPTIONS } from '../../components/jobAppearance';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useScreenExit } from '../../components/useScreenExit';
import { pickChangedFields } from '../../domain/changedFields';
import { useOfflineReason } from '../../redux/connectivitySlice';
import {
  type Template,
  useCreateTemplateMutation,
  useDeleteTemplateMutation,
  useUpdateTemplateMutation,
} from '../../services/templates';
import { FormFooter } from '../../components/form/FormFooter';
import {
  createFormValues,
  type TemplateFormValues,
  templateSchema,
  toTemplateBody,
} from './templateFormValues';
import { TemplateMenu } from './TemplateMenu';

interface TemplateFormProps {
  /** The template to edit or, with `isCopy`, to copy. */
  source?: Template;
  isCopy?: boolean;
}

export function TemplateForm({ source, isCopy = false }: TemplateFormProps): ReactElement {
  const navigation = useNavigation();
  const { closeScreen } = useScreenExit();
  const offlineReason = useOfflineReason('save a template');
  const [createTemplate] = useCreateTemplateMutation();
  const [updateTemplate] = useUpdateTemplateMutation();
  const [deleteTemplate, deletion] = useDeleteTemplateMutation();
  const [initialValues] = useState(() => createFormValues(source, isCopy));
  const template = isCopy ? undefined : source;
  const isDeleting = deletion.isLoading || deletion.isSuccess;

  async function saveTemplate(values: TemplateFormValues): Promise<void> {
    const body = toTemplateBody(values);
    const changes = pickChangedFields(body, toTemplateBody(initialValues));
    await (template ? updateTemplate({ id: template.id, changes }) : createTemplate(body)).unwrap();
    showToast('Template saved');
    closeScreen();
  }

  return (
    <Formik
      initialValues={initialValues}
      validationSchema={templateSchema}
      onSubmit={withFormErrors(saveTemplate, navigation.isFocused)}
    >
      {({ dirty, isSubmitting }) => (
        <Screen
          title={template ? 'Edit template' : 'New template'}
          actions={
            template && (
              <TemplateMenu
                template={template}
                hasUnsavedChanges={dirty}
                onDelete={() => deleteTemplate(template.id).unwrap()}
              />
            )
          }
          footer={<FormFooter label="Save template" disabledReason={offlineReason} />}
        >
          <Card variant="summary">
            <TextField name="name" label="Name" returnKeyType="done" />
            <SelectField name="jobType" label="Job type" options={JOB_TYPE_OPTIONS} />
            <FieldRow>
              <SelectField
                name="taxForm"
                label="Tax form"
                hint="Suggests the due date"
                options={OPTIONAL_TAX_FORM_OPTIONS}
              />
              <DurationField
                name="budgetMinutes"
                label="Time budget"
                placeholder="None"
                hint="Such as 2h 30m"
              />
            </FieldRow>
          </Card>
          <StepListField />
          {template && (
            <Text variant="caption" align="center">
              Changes apply to new jobs. Existing jobs keep their steps.
            </Text>
          )}
          <DiscardGuard hasUnsavedChanges={dirty && !isSubmitting && !isDeleting} />
        </Screen>
      )}
    </Formik>
  );
}
