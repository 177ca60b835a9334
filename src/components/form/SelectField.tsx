import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, StatusBar, useWindowDimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { makeStyles } from '../../theme/makeStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { typography } from '../../theme/typography';
import { ArrowDown2, Check } from '../icons';
import { useInputStyles } from '../inputStyles';
import { Text } from '../Text';
import { Field, type FormFieldProps } from './Field';
import { useFormField } from './useFormField';

interface SelectFieldProps<Value> extends FormFieldProps {
  options: readonly { value: Value; label: string }[];
  placeholder?: string;
  disabled?: boolean;
  onChange?(value: Value): void;
}

const MENU_MAX_HEIGHT = 320;

export function SelectField<Value extends string | number | null>({
  name,
  options,
  placeholder = 'Choose',
  disabled = false,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { height: windowHeight } = useWindowDimensions();
  const anchorRef = useRef<View>(null);
  const [menuPosition, setMenuPosition] = useState<'top' | 'bottom'>('bottom');
  const { value, error, setValue } = useFormField<Value>(name);
  // Dropdown mutates its items and treats a null value as no selection, so it gets keyed copies.
  const items = options.map((option) => ({
    key: String(option.value),
    label: option.label,
    value: option.value,
  }));

  // Dropdown opens upward on its own only when about one option would fit below the field.
  function prepareMenu(): void {
    Keyboard.dismiss();
    anchorRef.current?.measureInWindow((_x, top, _width, height) => {
      const spaceBelow = windowHeight - top - height;
      setMenuPosition(spaceBelow < Math.min(MENU_MAX_HEIGHT, top) ? 'top' : 'bottom');
    });
  }

  return (
    <Field {...fieldProps} error={error}>
      <View ref={anchorRef} collapsable={false}>
        <Dropdown
          accessibilityLabel={fieldProps.label}
          data={items}
          labelField="label"
          valueField="key"
          value={String(value)}
          placeholder={placeholder}
          disable={disabled}
          mode="auto"
          inverted={false}
          autoScroll={false}
          maxHeight={MENU_MAX_HEIGHT}
          dropdownPosition={menuPosition}
          activeColor={colors.accentBackground}
          onFocus={prepareMenu}
          onChange={(item: (typeof items)[number]) => {
            setValue(item.value);
            onChange?.(item.value);
          }}
          renderRightIcon={() => <ArrowDown2 size={16} color={colors.textSecondary} />}
          renderItem={(item: (typeof items)[number], isSelected) => (
            <View style={styles.option}>
              <Text style={styles.optionLabel}>{item.label}</Text>
              {isSelected && <Check size={16} color={colors.accentText} />}
            </View>
          )}
          selectedTextProps={{ numberOfLines: 1, maxFontSizeMultiplier: 2 }}
          style={[
            inputStyles.frame,
            styles.frame,
            Boolean(error) && inputStyles.invalid,
            disabled && inputStyles.disabled,
          ]}
          selectedTextStyle={styles.selectedText}
          placeholderStyle={[styles.selectedText, styles.placeholder]}
          containerStyle={styles.menu}
        />
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flexDirection: 'column', alignItems: 'stretch' },
  // The padding stretches Dropdown's touchable over the whole frame.
  selectedText: { ...typography.input, paddingVertical: spacing.card, color: colors.text },
  placeholder: { color: colors.textSecondary },
  menu: {
    // Dropdown adds Android's status bar height, which edge-to-edge coordinates already include.
    top: -(StatusBar.currentHeight ?? 0),
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: colors.floatingShadow,
  },
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
  },
  optionLabel: { flex: 1 },
}));
