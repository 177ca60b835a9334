import { type ReactElement, type Ref, useLayoutEffect, useState } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { makeStyles } from '../theme/makeStyles';
import { useTheme } from '../theme/theme';
import { typography } from '../theme/typography';

export interface BareTextInputProps extends TextInputProps {
  /** The name that a screen reader announces. */
  label: string;
  ref?: Ref<TextInput>;
}

/** A themed text input without a frame. */
export function BareTextInput({
  label,
  value,
  onChangeText,
  style,
  ...props
}: BareTextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  // Inside a Portal, `value` arrives one commit after the edit. Rendering the typed text for that
  // commit keeps React Native from reverting the native text, which would move the cursor.
  const [typedText, setTypedText] = useState<string | null>(null);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- must share the Portal's commit
  useLayoutEffect(() => setTypedText(null), [typedText]);

  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      // iOS takes the cursor's color from selectionColor; Android paints it opaque behind the text.
      selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...props}
      value={typedText ?? value}
      onChangeText={(text) => {
        if (value !== undefined) setTypedText(text);
        onChangeText?.(text);
      }}
      style={[styles.input, style]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
