import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { Notice } from './Notice';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';

interface ConfirmSheetProps {
  visible: boolean;
  onClose(): void;
  title: string;
  message: string;
  confirmLabel: string;
  /** The caller closes the sheet. */
  onConfirm(): unknown;
  destructive?: boolean;
  cancelLabel?: string;
  disabledReason?: string;
  errorMessage?: string;
  children?: ReactNode;
}

export function ConfirmSheet({
  visible,
  onClose,
  title,
  message,
  confirmLabel,
  onConfirm,
  destructive = false,
  cancelLabel = 'Cancel',
  disabledReason,
  errorMessage,
  children,
}: ConfirmSheetProps): ReactElement | null {
  if (!visible) return null;
  return (
    <SheetPanel
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            disabledReason={disabledReason}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {children}
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
    </SheetPanel>
  );
}
