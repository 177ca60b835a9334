import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { Icon } from './icons';
import { ScalePressable } from './ScalePressable';

interface InputButtonProps {
  icon: Icon;
  label: string;
  onPress(): void;
}

/** An icon button at the end of an input's frame or of a row. */
export function InputButton({ icon: ButtonIcon, label, onPress }: InputButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ScalePressable label={label} onPress={onPress} style={styles.button}>
      <ButtonIcon size={20} color={colors.textSecondary} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
