import { type ReactElement, useState } from 'react';

import { DiscardSheet } from './DiscardSheet';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends SheetPanelProps {
  visible: boolean;
  /** Asks for confirmation before calling `onClose`. */
  hasUnsavedChanges?: boolean;
}

export function Sheet({
  visible,
  hasUnsavedChanges = false,
  onClose,
  ...panelProps
}: SheetProps): ReactElement | null {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (!visible) return null;
  return (
    <>
      <SheetPanel
        {...panelProps}
        onClose={hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : onClose}
      />
      <DiscardSheet
        visible={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onDiscard={onClose}
      />
    </>
  );
}
