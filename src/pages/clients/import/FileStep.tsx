import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { Copy, DocumentText, DocumentUpload, ShieldTick } from '../../../components/icons';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { ImportFooter } from './ImportFooter';
import type { ImportFlow } from './useImportFlow';

export function FileStep({ flow }: { flow: ImportFlow }): ReactElement {
  return (
    <Screen
      title="Import clients"
      subtitle="Step 1 of 3"
      footer={
        <ImportFooter
          flow={flow}
          label="Choose a file"
          icon={DocumentUpload}
          onPress={flow.chooseFile}
        />
      }
    >
      <EmptyState
        icon={DocumentUpload}
        title="Bring your client list"
        message="Use the file as QuickBooks, your tax software or Excel saved it. You’ll see a preview before anything is added."
      />
      <RowGroup>
        <Row
          icon={DocumentText}
          tone="info"
          title="CSV or Excel (.xlsx, .xls)"
          subtitle="Up to 20,000 rows and 5 MB. Only a name is required."
        />
        <Row
          icon={ShieldTick}
          tone="success"
          title="Tax IDs stay private"
          subtitle="Only the last 4 digits are kept."
        />
        <Row
          icon={Copy}
          tone="waiting"
          title="No duplicates"
          subtitle="Clients you already have are skipped."
        />
      </RowGroup>
    </Screen>
  );
}
