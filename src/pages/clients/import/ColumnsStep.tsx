import { type ReactElement, useState } from 'react';

import { describeErrorCode } from '../../../api/errorWording';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { DocumentText, Layer } from '../../../components/icons';
import { Notice } from '../../../components/Notice';
import { OptionSheet } from '../../../components/OptionSheet';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Switch } from '../../../components/Switch';
import {
  assignField,
  FIELD_OPTIONS,
  getColumnLetters,
  getFieldLabel,
  hasNameColumn,
} from './columnMapping';
import { ImportFooter } from './ImportFooter';
import { getColumnMapping, type ImportDraft, type ImportFlow } from './useImportFlow';

interface ColumnsStepProps {
  flow: ImportFlow;
  draft: ImportDraft;
}

const HEADER_SWITCH_LABEL = 'The first row holds headings';
const MAX_SAMPLE_LENGTH = 32;

/** Joins as many of `sampleValues` as fit on one line. */
function formatSamples([firstValue = '', ...otherValues]: string[]): string {
  if (firstValue.length > MAX_SAMPLE_LENGTH) return `${firstValue.slice(0, MAX_SAMPLE_LENGTH)}…`;
  return otherValues.reduce((text, value) => {
    const longerText = `${text} · ${value}`;
    return longerText.length > MAX_SAMPLE_LENGTH ? text : longerText;
  }, firstValue);
}

function FileCard({ flow, draft }: ColumnsStepProps): ReactElement {
  const { sheetName, sheetNames, headerRecognized, headerRowNumber } = draft.preview;
  const [isChoosingSheet, setIsChoosingSheet] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          icon={DocumentText}
          tone="info"
          title={draft.request.file.name}
          trailing={
            <Button
              label="Change"
              accessibilityLabel="Change the file"
              variant="text"
              size="small"
              onPress={flow.chooseFile}
            />
          }
        />
        {sheetNames.length > 1 && (
          <Row
            icon={Layer}
            tone="info"
            title="Sheet"
            value={sheetName ?? undefined}
            onPress={() => setIsChoosingSheet(true)}
          />
        )}
        {!headerRecognized && (
          <Row
            title={HEADER_SWITCH_LABEL}
            trailing={
              <Switch
                label={HEADER_SWITCH_LABEL}
                value={headerRowNumber !== null}
                disabled={flow.isBusy}
                onValueChange={(hasHeader) => void flow.changeLayout(draft, { hasHeader })}
              />
            }
          />
        )}
      </RowGroup>
      <OptionSheet
        visible={isChoosingSheet}
        title="Sheet to import"
        options={sheetNames.map((name) => ({ value: name, label: name }))}
        value={sheetName}
        onSelect={(name) => flow.changeLayout(draft, { sheetName: name })}
        onClose={() => setIsChoosingSheet(false)}
      />
    </>
  );
}

export function ColumnsStep({ flow, draft }: ColumnsStepProps): ReactElement {
  const { ambiguity } = draft.preview;
  const [mapping, setMapping] = useState(() => getColumnMapping(draft.preview));
  const [editedIndex, setEditedIndex] = useState<number>();
  const columns = draft.preview.columns
    .map(({ heading, sampleValues }, index) => ({
      index,
      title: heading || `Column ${getColumnLetters(index)}`,
      samples: formatSamples(sampleValues),
      field: mapping[index] ?? null,
    }))
    .filter(({ samples }) => samples !== '');
  const editedColumn = columns.find(({ index }) => index === editedIndex);
  const missingNameReason = hasNameColumn(mapping)
    ? undefined
    : describeErrorCode('name_column_missing');

  return (
    <Screen
      title="Check the columns"
      subtitle="Step 2 of 3"
      footer={
        <ImportFooter
          flow={flow}
          label="Continue"
          disabledReason={missingNameReason}
          onPress={() => flow.confirmColumns(draft, mapping)}
        />
      }
    >
      {ambiguity && ambiguity.code !== 'name_column_missing' && (
        <Notice message={describeErrorCode(ambiguity.code)} />
      )}
      <FileCard flow={flow} draft={draft} />
      <SectionHeader title="In your file" trailingText="Tap to change" />
      <RowGroup>
        {columns.map(({ index, title, samples, field }) => (
          <Row
            key={index}
            title={title}
            subtitle={samples}
            label={`${title}: ${getFieldLabel(field)}. ${samples}`}
            trailing={<Badge label={getFieldLabel(field)} tone={field ? 'success' : 'neutral'} />}
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </RowGroup>
      {editedColumn && (
        <OptionSheet
          visible
          title={editedColumn.title}
          subtitle={editedColumn.samples}
          options={FIELD_OPTIONS}
          value={editedColumn.field}
          onSelect={(field) => setMapping(assignField(mapping, editedColumn.index, field))}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Screen>
  );
}
