import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Option, OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  visible: boolean;
  onClose(): void;
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect(value: Value): unknown;
}

export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            option={option}
            role="radio"
            checked={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
