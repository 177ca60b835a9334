import { useFormikContext } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SelectField } from '../../components/form/SelectField';
import { listTaxYears } from '../../domain/taxPeriods';
import { useToday } from '../../redux/clock';
import type { Template } from '../../services/templates';
import { spacing } from '../../theme/metrics';
import { describeTemplate } from '../templates/describeTemplate';
import type { WorkValues } from './workValues';

const QUARTER_OPTIONS = [
  { value: 1, label: 'Q1 · January to March' },
  { value: 2, label: 'Q2 · April to June' },
  { value: 3, label: 'Q3 · July to September' },
  { value: 4, label: 'Q4 · October to December' },
];

export function TaxYearField({ onChange }: { onChange?(taxYear: number): void }): ReactElement {
  const options = listTaxYears(useToday()).map((value) => ({ value, label: String(value) }));
  return <SelectField name="taxYear" label="Tax year" options={options} onChange={onChange} />;
}

interface TypeAndYearRowProps {
  jobTypeField: ReactNode;
  taxYearField: ReactNode;
}

/** Gives the job type the width that "Individual return" needs, and stacks the two without it. */
export function TypeAndYearRow({ jobTypeField, taxYearField }: TypeAndYearRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.column, { flexBasis: 184 * fontScale }]}>{jobTypeField}</View>
      {taxYearField ? (
        <View style={[styles.column, { flexBasis: 96 * fontScale }]}>{taxYearField}</View>
      ) : null}
    </View>
  );
}

/** Renders only for Form 941. */
export function QuarterField(): ReactElement | null {
  const { values } = useFormikContext<Pick<WorkValues, 'taxForm'>>();
  if (values.taxForm !== '941') return null;
  return <SelectField name="quarter" label="Quarter" options={QUARTER_OPTIONS} />;
}

interface TemplateFieldProps {
  templates: Template[];
  onChange(template: Template): void;
}

/** Offers every template, those of the chosen job type first. */
export function TemplateField({ templates, onChange }: TemplateFieldProps): ReactElement {
  const { values } = useFormikContext<WorkValues>();
  const findTemplate = (templateId: string | null): Template | undefined =>
    templates.find(({ id }) => id === templateId);
  const template = findTemplate(values.templateId);
  const options = [
    ...templates.filter(({ jobType }) => jobType === values.jobType),
    ...templates.filter(({ jobType }) => jobType !== values.jobType),
  ].map(({ id, name }) => ({ value: id, label: name }));
  const emptyHint = 'There are no templates yet. An admin can add one under More.';

  return (
    <SelectField
      name="templateId"
      label="Template"
      placeholder="Choose a template"
      options={options}
      disabled={templates.length === 0}
      hint={templates.length === 0 ? emptyHint : template && describeTemplate(template)}
      onChange={(templateId) => {
        const chosenTemplate = findTemplate(templateId);
        if (chosenTemplate) onChange(chosenTemplate);
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
