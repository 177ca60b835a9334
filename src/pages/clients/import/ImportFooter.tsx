import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useOfflineReason } from '../../../redux/connectivitySlice';
import type { ImportFlow } from './useImportFlow';

/** A step's main button, under the error of the last attempt. */
export function ImportFooter({
  flow,
  disabledReason,
  ...buttonProps
}: ButtonProps & { flow: ImportFlow }): ReactElement {
  const offlineReason = useOfflineReason('import clients');
  return (
    <>
      {flow.errorMessage ? <Notice tone="danger" message={flow.errorMessage} /> : null}
      <Button
        {...buttonProps}
        busy={flow.isBusy}
        disabledReason={offlineReason ?? disabledReason}
      />
    </>
  );
}
