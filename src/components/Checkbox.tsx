import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../theme/metrics';
import { CHECK_MARK_SIZE, CheckMark, type CheckMarkProps } from './CheckMark';
import { ScalePressable } from './ScalePressable';

interface CheckboxProps extends CheckMarkProps {
  label: string;
  onChange(checked: boolean): void;
}

export function Checkbox({ label, onChange, ...markProps }: CheckboxProps): ReactElement {
  return (
    <ScalePressable
      role="checkbox"
      label={label}
      aria-checked={markProps.checked}
      onPress={() => onChange(!markProps.checked)}
      style={styles.touchTarget}
    >
      <CheckMark {...markProps} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  // The negative margin makes the touch target take up only the mark's size in the layout.
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: (CHECK_MARK_SIZE - sizes.touchTarget) / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
