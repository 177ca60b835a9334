import type { ReactElement } from 'react';
import { View } from 'react-native';

import { toggleItem } from '../domain/toggleItem';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { type Option, OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

interface MultiOptionSheetProps<Value> {
  visible: boolean;
  onClose(): void;
  title: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange(values: Value[]): void;
}

export function MultiOptionSheet<Value>({
  options,
  values,
  onChange,
  ...sheetProps
}: MultiOptionSheetProps<Value>): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      footer={
        <ButtonRow>
          <Button
            label="Clear"
            variant="secondary"
            disabled={values.length === 0}
            onPress={() => onChange([])}
          />
          <Button label="Done" onPress={sheetProps.onClose} />
        </ButtonRow>
      }
    >
      <View>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            option={option}
            role="checkbox"
            checked={values.includes(option.value)}
            onPress={() => onChange(toggleItem(values, option.value))}
          />
        ))}
      </View>
    </Sheet>
  );
}
