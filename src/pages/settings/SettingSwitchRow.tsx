import { useState, type ReactElement } from 'react';
import { describeError } from '../../api/errorWording';
import { Row } from '../../components/Row';
import { Switch } from '../../components/Switch';
import { showErrorToast } from '../../components/toast';

interface SettingSwitchRowProps {
  title: string;
  subtitle: string;
  value: boolean;
  disabled: boolean;
  onSave(value: boolean): Promise<unknown>;
}

/** A switch that moves at once, and moves back if the server refuses the change. */
export function SettingSwitchRow({
  title,
  subtitle,
  value,
  disabled,
  onSave,
}: SettingSwitchRowProps): ReactElement {
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  async function saveValue(nextValue: boolean): Promise<void> {
    // Two requests in flight could reach the server in either order.
    if (pendingValue !== null) return;
    setPendingValue(nextValue);
    await onSave(nextValue).catch((error) => showErrorToast(describeError(error)));
    setPendingValue(null);
  }

  return (
    <Row
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          label={title}
          value={pendingValue ?? value}
          disabled={disabled}
          onValueChange={saveValue}
        />
      }
    />
  );
}
