import { type ReactElement, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { createId } from '../domain/ids';
import { MAX_STEP_COUNT } from '../domain/jobRules';
import { spacing } from '../theme/metrics';
import { ActionSheet, type SheetAction } from './ActionSheet';
import { Button } from './Button';
import { Card } from './Card';
import { playSelectionHaptic } from './haptics';
import { AddCircle, ArrowDown, ArrowUp, Trash } from './icons';
import { ScrollViewContext } from './ScrollViewContext';
import { SectionHeader } from './SectionHeader';
import { type EditableStep, StepEditorRow } from './StepEditorRow';

export type { EditableStep };

interface StepListEditorProps {
  steps: EditableStep[];
  onChange(steps: EditableStep[]): void;
  /** Indexed like `steps`. */
  errors?: (string | undefined)[];
}

export function createEditableStep(fields: Partial<EditableStep> = {}): EditableStep {
  return { id: createId(), title: '', needsReview: false, ...fields };
}

export function StepListEditor({
  steps,
  onChange,
  errors = [],
}: StepListEditorProps): ReactElement {
  const scrollViewRef = use(ScrollViewContext);
  const [menuStepId, setMenuStepId] = useState<string | null>(null);
  const [addedStepId, setAddedStepId] = useState<string | null>(null);
  const menuStep = steps.find((step) => step.id === menuStepId);

  function addStep(): void {
    const step = createEditableStep();
    setAddedStepId(step.id);
    onChange([...steps, step]);
  }

  function getMenuActions(step: EditableStep): (SheetAction | false)[] {
    const index = steps.indexOf(step);
    const otherSteps = steps.filter((other) => other !== step);
    const isMovableTo = (targetIndex: number): boolean =>
      targetIndex in steps && !steps[targetIndex]?.isLocked;
    const moveTo = (targetIndex: number): void =>
      onChange([...otherSteps.slice(0, targetIndex), step, ...otherSteps.slice(targetIndex)]);
    const lastStepReason = steps.length === 1 ? 'At least one step is needed.' : undefined;
    return [
      isMovableTo(index - 1) && {
        label: 'Move up',
        icon: ArrowUp,
        onPress: () => moveTo(index - 1),
      },
      isMovableTo(index + 1) && {
        label: 'Move down',
        icon: ArrowDown,
        onPress: () => moveTo(index + 1),
      },
      {
        label: 'Remove step',
        icon: Trash,
        destructive: true,
        disabledReason: step.isReviewLocked
          ? 'Only the reviewer or an admin can remove a review step.'
          : lastStepReason,
        onPress: () => onChange(otherSteps),
      },
    ];
  }

  return (
    <>
      <SectionHeader title="Steps, in order" trailingText="Needs review" />
      <Card style={styles.card}>
        <Sortable.Grid
          data={steps}
          columns={1}
          customHandle
          dragActivationDelay={0}
          // A drag starts one frame after the touch. By default, moving 5 pt before that cancels it.
          dragActivationFailOffset={Infinity}
          activeItemScale={1.02}
          inactiveItemOpacity={1}
          overDrag="vertical"
          itemEntering={null}
          itemExiting={null}
          scrollableRef={scrollViewRef}
          onOrderChange={playSelectionHaptic}
          onDragEnd={({ data }) => onChange(data)}
          renderItem={({ item: step, index }) => (
            <StepEditorRow
              step={step}
              stepNumber={index + 1}
              error={errors[index]}
              autoFocus={step.id === addedStepId}
              onChange={(changedStep) =>
                onChange(steps.map((other) => (other.id === step.id ? changedStep : other)))
              }
              onOpenMenu={() => setMenuStepId(step.id)}
            />
          )}
        />
        <View style={styles.addStep}>
          <Button
            label="Add step"
            variant="text"
            icon={AddCircle}
            disabledReason={
              steps.length >= MAX_STEP_COUNT ? `The limit is ${MAX_STEP_COUNT} steps.` : undefined
            }
            onPress={addStep}
          />
        </View>
      </Card>
      {menuStep && (
        <ActionSheet
          visible
          title={menuStep.title || 'New step'}
          actions={getMenuActions(menuStep)}
          onClose={() => setMenuStepId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.xs },
  addStep: { alignItems: 'flex-start', paddingLeft: spacing.sm },
});
