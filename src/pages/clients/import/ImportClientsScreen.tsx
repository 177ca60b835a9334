import type { ReactElement } from 'react';

import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { useImportFlow } from './useImportFlow';

export function ImportClientsScreen(): ReactElement {
  const flow = useImportFlow();
  const { state } = flow;
  switch (state.step) {
    case 'file':
      return <FileStep flow={flow} />;
    case 'columns':
      // Each reading of the file starts from its own column mapping.
      return <ColumnsStep key={state.draft.idempotencyKey} flow={flow} draft={state.draft} />;
    case 'preview':
      return <PreviewStep flow={flow} draft={state.draft} />;
    case 'result':
      return <ResultStep result={state.result} />;
  }
}
