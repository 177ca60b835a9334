import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { ArrowDown2, type Icon } from '../icons';
import { useInputStyles } from '../inputStyles';
import { ScalePressable } from '../ScalePressable';
import { Text } from '../Text';
import { Field, type FormFieldProps } from './Field';
import { useFormField } from './useFormField';

interface PickerFieldProps extends FormFieldProps {
  valueText: string | null | undefined;
  placeholder: string;
  icon?: Icon;
  /** Replaces the chevron; null removes it. */
  trailing?: ReactNode;
  onPress(): void;
  /** Replaces `onPress` when a screen reader activates the field. */
  onScreenReaderPress?(): void;
  disabled?: boolean;
  /** Rendered inside the frame, beneath the value. */
  children?: ReactNode;
}

/** A field whose value the caller's own picker sets. */
export function PickerField({
  name,
  valueText,
  placeholder,
  icon: FieldIcon,
  trailing,
  onPress,
  onScreenReaderPress,
  disabled = false,
  children,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const { error } = useFormField(name);
  // VoiceOver sends the tap, and TalkBack the action.
  const screenReaderProps = onScreenReaderPress &&
    !disabled && {
      onAccessibilityTap: onScreenReaderPress,
      accessibilityActions: [{ name: 'activate' }],
      onAccessibilityAction: onScreenReaderPress,
    };
  return (
    <Field {...fieldProps} error={error}>
      <View
        style={[
          inputStyles.frame,
          Boolean(error) && inputStyles.invalid,
          disabled && inputStyles.disabled,
        ]}
      >
        {children}
        <ScalePressable
          {...screenReaderProps}
          label={fieldProps.label}
          accessibilityValue={{ text: valueText || placeholder }}
          accessibilityHint={error ?? fieldProps.hint}
          disabled={disabled}
          onPress={onPress}
          style={styles.button}
        >
          {FieldIcon && <FieldIcon size={20} color={colors.textSecondary} />}
          <Text
            variant="input"
            color={valueText ? 'text' : 'textSecondary'}
            numberOfLines={2}
            style={styles.value}
          >
            {valueText || placeholder}
          </Text>
          {trailing === undefined && <ArrowDown2 size={16} color={colors.textSecondary} />}
        </ScalePressable>
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.md,
  },
  value: { flex: 1 },
});
