import type { ReactElement } from 'react';
import { View } from 'react-native';

import { makeStyles } from '../theme/makeStyles';
import { DISABLED_OPACITY, radii, sizes } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { ArrowLeft2, ArrowRight2, type Icon } from './icons';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface PeriodStepperProps {
  /** Completes the buttons' labels: "Previous week". */
  unit: 'week' | 'month';
  label: string;
  hasNext: boolean;
  onStep(direction: -1 | 1): void;
  variant?: 'surface' | 'filled';
}

export function PeriodStepper({
  unit,
  label,
  hasNext,
  onStep,
  variant = 'surface',
}: PeriodStepperProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  function renderButton(ArrowIcon: Icon, direction: -1 | 1, isEnabled: boolean): ReactElement {
    return (
      <ScalePressable
        label={`${direction < 0 ? 'Previous' : 'Next'} ${unit}`}
        disabled={!isEnabled}
        onPress={() => onStep(direction)}
        style={[styles.button, !isEnabled && styles.disabled]}
      >
        <ArrowIcon size={16} color={colors.text} />
      </ScalePressable>
    );
  }

  return (
    <View style={[styles.stepper, variant === 'filled' && styles.filled]}>
      {renderButton(ArrowLeft2, -1, true)}
      <Text
        variant="label"
        align="center"
        aria-live="polite"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
      {renderButton(ArrowRight2, 1, hasNext)}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  filled: { backgroundColor: colors.input },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
}));
