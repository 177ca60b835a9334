import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Icon } from './icons';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon: Icon;
  onPress(): unknown;
  description?: string;
  destructive?: boolean;
  disabledReason?: string;
}

interface ActionSheetProps {
  visible: boolean;
  onClose(): void;
  title: string;
  subtitle?: string;
  /** Entries that are false are omitted. */
  actions: (SheetAction | false)[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <Row
              key={action.label}
              title={action.label}
              subtitle={action.description}
              icon={action.icon}
              tone={action.destructive ? 'danger' : 'accent'}
              destructive={action.destructive}
              disabledReason={action.disabledReason}
              trailing={null}
              onPress={() => {
                sheetProps.onClose();
                action.onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
