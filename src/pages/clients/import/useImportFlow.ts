import { useEffect, useState } from 'react';

import { isApiError } from '../../../api/apiError';
import { describeError, describeErrorCode } from '../../../api/errorWording';
import { playSuccessHaptic } from '../../../components/haptics';
import { createId } from '../../../domain/ids';
import { useDevice } from '../../../platform/DeviceContext';
import {
  type ColumnMapping,
  type ImportChoices,
  type ImportRequest,
  type ImportResult,
  MAX_IMPORT_FILE_BYTES,
  useImportClientsMutation,
  usePreviewImportMutation,
} from '../../../services/clientImport';

export interface ImportDraft {
  /** The request that `preview` answers. */
  request: ImportRequest;
  preview: ImportResult;
  /** Repeating the import after a lost response returns its first result. */
  idempotencyKey: string;
}

type ImportState =
  | { step: 'file' }
  | { step: 'columns' | 'preview'; draft: ImportDraft }
  | { step: 'result'; result: ImportResult };

export interface ImportFlow {
  state: ImportState;
  isBusy: boolean;
  errorMessage: string | undefined;
  chooseFile(): Promise<void>;
  /** Reads the file again with another sheet or header row, which discards the column mapping. */
  changeLayout(draft: ImportDraft, choices: ImportChoices): Promise<void>;
  confirmColumns(draft: ImportDraft, columnMapping: ColumnMapping): Promise<void>;
  returnToColumns(draft: ImportDraft): void;
  importClients(draft: ImportDraft): Promise<void>;
}

// Android's file providers label a CSV file in any of these ways.
const MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

function describeImportError(error: unknown): string {
  if (!isApiError(error))
    return 'This file couldn’t be opened. Save it to this phone and try again.';
  if (error.code === 'content_too_large') return describeErrorCode('file_too_large');
  const rowNumber = /^rows\.(\d+)$/.exec(error.fieldErrors[0]?.field ?? '')?.[1];
  return (rowNumber ? `Row ${rowNumber}: ` : '') + describeError(error);
}

export function getColumnMapping(preview: ImportResult): ColumnMapping {
  return preview.columns.map(({ field }) => field);
}

export function useImportFlow(): ImportFlow {
  const { filePicker, deleteTemporaryFiles } = useDevice();
  const [requestPreview] = usePreviewImportMutation();
  const [requestImport] = useImportClientsMutation();
  const [state, setState] = useState<ImportState>({ step: 'file' });
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => () => void deleteTemporaryFiles(), [deleteTemporaryFiles]);

  /** Moves to the state that `loadState` resolves with, or stays and shows its error. */
  async function runTransition(loadState: () => Promise<ImportState | undefined>): Promise<void> {
    if (isBusy) return;
    setIsBusy(true);
    setErrorMessage(undefined);
    try {
      const nextState = await loadState();
      if (nextState) setState(nextState);
    } catch (error) {
      setErrorMessage(describeImportError(error));
    } finally {
      setIsBusy(false);
    }
  }

  async function loadDraft(request: ImportRequest): Promise<ImportDraft> {
    return { request, preview: await requestPreview(request).unwrap(), idempotencyKey: createId() };
  }

  return {
    state,
    isBusy,
    errorMessage,
    chooseFile: () =>
      runTransition(async () => {
        const file = await filePicker.pickFile(MIME_TYPES);
        if (file === null) return undefined;
        if ((file.byteCount ?? 0) > MAX_IMPORT_FILE_BYTES) {
          setErrorMessage(describeErrorCode('file_too_large'));
          return undefined;
        }
        return { step: 'columns', draft: await loadDraft({ file }) };
      }),
    changeLayout: ({ request, preview }, choices) =>
      runTransition(async () => ({
        step: 'columns',
        draft: await loadDraft({ file: request.file, sheetName: preview.sheetName, ...choices }),
      })),
    confirmColumns: (draft, columnMapping) =>
      runTransition(async () => {
        const request = { ...draft.request, sheetName: draft.preview.sheetName, columnMapping };
        const isUnchanged = String(columnMapping) === String(getColumnMapping(draft.preview));
        return {
          step: 'preview',
          draft: isUnchanged ? { ...draft, request } : await loadDraft(request),
        };
      }),
    returnToColumns(draft) {
      setErrorMessage(undefined);
      setState({ step: 'columns', draft });
    },
    importClients: ({ request, idempotencyKey }) =>
      runTransition(async () => {
        const result = await requestImport({ ...request, idempotencyKey }).unwrap();
        playSuccessHaptic();
        return { step: 'result', result };
      }),
  };
}
