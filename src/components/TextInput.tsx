import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import type { Icon } from './icons';
import { useInputStyles } from './inputStyles';

export interface TextInputProps extends BareTextInputProps {
  icon?: Icon;
  trailing?: ReactNode;
  hasError?: boolean;
}

export function TextInput({
  icon: InputIcon,
  trailing,
  hasError,
  onFocus,
  onBlur,
  style,
  ...props
}: TextInputProps): ReactElement {
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        inputStyles.frame,
        isFocused && inputStyles.focused,
        hasError && inputStyles.invalid,
        props.editable === false && inputStyles.disabled,
      ]}
    >
      {InputIcon && (
        <InputIcon size={20} color={isFocused ? colors.accentText : colors.textSecondary} />
      )}
      <BareTextInput
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { alignSelf: 'stretch', paddingVertical: spacing.md },
  multiline: { minHeight: 92, maxHeight: 180, paddingTop: spacing.md, textAlignVertical: 'top' },
});
