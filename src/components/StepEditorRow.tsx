import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { makeStyles } from '../theme/makeStyles';
import { sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { typography } from '../theme/typography';
import { BareTextInput } from './BareTextInput';
import { Divider } from './Divider';
import { FieldError } from './form/Field';
import { HamburgerMenu, More, TickCircle } from './icons';
import { InputButton } from './InputButton';
import { Switch } from './Switch';
import { Text } from './Text';

export interface EditableStep {
  id: string;
  title: string;
  needsReview: boolean;
  /** The step cannot be renamed, moved or removed. */
  isLocked?: boolean;
  /** The step's review flag cannot be changed, and the step cannot be removed. */
  isReviewLocked?: boolean;
}

interface StepEditorRowProps {
  step: EditableStep;
  stepNumber: number;
  error: string | undefined;
  autoFocus: boolean;
  onChange(step: EditableStep): void;
  onOpenMenu(): void;
}

export function StepEditorRow({
  step,
  stepNumber,
  error,
  autoFocus,
  onChange,
  onOpenMenu,
}: StepEditorRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  // The sortable grid passes new props on in a later render, too late for a controlled input.
  const [typedTitle, setTypedTitle] = useState(step.title);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Sortable.Handle mode={step.isLocked ? 'fixed-order' : 'draggable'}>
          <View testID={`step-handle-${stepNumber}`} style={styles.handle}>
            {step.isLocked ? (
              <TickCircle size={20} color={colors.success} variant="Bold" />
            ) : (
              <HamburgerMenu size={20} color={colors.textSecondary} />
            )}
          </View>
        </Sortable.Handle>
        {step.isLocked ? (
          <Text variant="bodyMedium" color="textSecondary" style={styles.title}>
            {step.title}
          </Text>
        ) : (
          <>
            <BareTextInput
              label={`Step ${stepNumber}`}
              placeholder="Name this step"
              value={typedTitle}
              autoFocus={autoFocus}
              multiline
              scrollEnabled={false}
              submitBehavior="blurAndSubmit"
              returnKeyType="done"
              onChangeText={(title) => {
                setTypedTitle(title);
                onChange({ ...step, title });
              }}
              style={styles.title}
            />
            <Switch
              label={`Step ${stepNumber} needs review`}
              value={step.needsReview}
              disabled={step.isReviewLocked}
              onValueChange={(needsReview) => onChange({ ...step, needsReview })}
            />
            <InputButton
              icon={More}
              label={`Options for step ${stepNumber}`}
              onPress={onOpenMenu}
            />
          </>
        )}
      </View>
      {error ? (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      ) : null}
      <View style={styles.divider}>
        <Divider />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: { backgroundColor: colors.surface },
  divider: { paddingHorizontal: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  handle: {
    width: sizes.touchTarget,
    height: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: {
    ...typography.bodyMedium,
    flex: 1,
    marginRight: spacing.sm,
    paddingTop: spacing.card,
    paddingBottom: spacing.card,
  },
  error: { paddingLeft: sizes.touchTarget - spacing.xs, paddingBottom: spacing.sm },
}));
