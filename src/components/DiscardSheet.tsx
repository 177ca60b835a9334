import type { ReactElement } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  visible: boolean;
  onClose(): void;
  onDiscard(): void;
}

export function DiscardSheet({ visible, onClose, onDiscard }: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={() => {
        onClose();
        onDiscard();
      }}
    />
  );
}
