import { type ReactElement, useRef, useState } from 'react';
import { StatusBar, useWindowDimensions, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { KeyboardController } from 'react-native-keyboard-controller';

import { makeStyles } from '../../theme/makeStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Check } from '../icons';
import { INPUT_BORDER_WIDTH } from '../inputStyles';
import { OptionSheet } from '../OptionSheet';
import { Text } from '../Text';
import type { FormFieldProps } from './Field';
import { PickerField } from './PickerField';
import { useFormField } from './useFormField';

interface SelectFieldProps<Value> extends FormFieldProps {
  options: readonly { value: Value; label: string }[];
  placeholder?: string;
  disabled?: boolean;
  /** Not called when the selected option is chosen again. */
  onChange?(value: Value): void;
}

const MENU_MAX_HEIGHT = 320;

/**
 * Dropdown draws only the menu, because its own trigger has no role or value. A screen reader gets
 * a sheet instead, because VoiceOver treats the whole menu as one element.
 */
export function SelectField<Value extends string | number | null>({
  options,
  placeholder = 'Choose',
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  const anchorRef = useRef<View>(null);
  const dropdownRef = useRef<IDropdownRef>(null);
  const [menuPosition, setMenuPosition] = useState<'top' | 'bottom'>('bottom');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { value, setValue } = useFormField<Value>(fieldProps.name);
  // Dropdown mutates its items and treats a null value as no selection, so it gets keyed copies.
  const items = options.map((option) => ({
    key: String(option.value),
    label: option.label,
    value: option.value,
  }));

  async function openMenu(): Promise<void> {
    // The field moves while the keyboard closes, and the menu stays where it opened.
    await KeyboardController.dismiss();
    // Dropdown opens upward on its own only when about one option would fit below the field.
    anchorRef.current?.measureInWindow((_x, top, _width, height) => {
      const spaceBelow = windowHeight - top - height;
      setMenuPosition(spaceBelow < Math.min(MENU_MAX_HEIGHT, top) ? 'top' : 'bottom');
    });
    dropdownRef.current?.open();
  }

  function selectValue(selectedValue: Value): void {
    if (selectedValue === value) return;
    setValue(selectedValue);
    onChange?.(selectedValue);
  }

  return (
    <PickerField
      {...fieldProps}
      valueText={items.find((item) => item.key === String(value))?.label}
      placeholder={placeholder}
      onPress={openMenu}
      onScreenReaderPress={() => setIsSheetVisible(true)}
    >
      <View ref={anchorRef} collapsable={false} style={styles.anchor}>
        <Dropdown
          ref={dropdownRef}
          data={items}
          labelField="label"
          valueField="key"
          value={String(value)}
          placeholder=""
          mode="auto"
          inverted={false}
          autoScroll={false}
          maxHeight={MENU_MAX_HEIGHT}
          dropdownPosition={menuPosition}
          activeColor={colors.accentBackground}
          onChange={(item: (typeof items)[number]) => selectValue(item.value)}
          renderRightIcon={() => null}
          renderItem={(item: (typeof items)[number], isSelected) => (
            <View style={styles.option}>
              <Text style={styles.optionLabel}>{item.label}</Text>
              {isSelected && <Check size={16} color={colors.accentText} />}
            </View>
          )}
          style={styles.dropdown}
          selectedTextStyle={styles.triggerText}
          placeholderStyle={styles.triggerText}
          containerStyle={styles.menu}
        />
      </View>
      <OptionSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={selectValue}
      />
    </PickerField>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  anchor: { position: 'absolute', inset: -INPUT_BORDER_WIDTH },
  dropdown: { flex: 1 },
  triggerText: { display: 'none' },
  menu: {
    // Dropdown adds Android's status bar height, which edge-to-edge coordinates already include.
    top: -(StatusBar.currentHeight ?? 0),
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.menuBorder,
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
