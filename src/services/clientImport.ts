import type { HttpRequest } from '../api/httpClient';
import type { Schemas } from '../api/types';
import type { PickedFile } from '../platform/types';
import { api } from './base';

export type ImportResult = Schemas['ImportResult'];
export type ImportField = Schemas['ImportField'];
export type ColumnMapping = (ImportField | null)[];

/** What the user corrected. The server decides whatever is left out. */
export interface ImportChoices {
  sheetName?: string | null;
  hasHeader?: boolean;
  columnMapping?: ColumnMapping;
}

export interface ImportRequest extends ImportChoices {
  file: PickedFile;
}

export const MAX_IMPORT_FILE_BYTES = 5 * 1024 * 1024;

// Long enough to upload the largest file over a slow mobile connection.
const IMPORT_TIMEOUT_MS = 120_000;

function buildHttpRequest(
  { file, sheetName, hasHeader, columnMapping }: ImportRequest,
  options: { dryRun: boolean; headers?: Record<string, string> },
): HttpRequest {
  const form = new FormData();
  form.append('dryRun', String(options.dryRun));
  if (sheetName) form.append('sheetName', sheetName);
  if (hasHeader !== undefined) form.append('hasHeader', String(hasHeader));
  if (columnMapping) form.append('columnMapping', JSON.stringify(columnMapping));
  file.appendToForm(form, 'file');
  return {
    url: '/clients/import',
    method: 'POST',
    data: form,
    // Without it, axios labels the body as URL-encoded on a phone, and Android refuses to send it.
    headers: { 'Content-Type': 'multipart/form-data', ...options.headers },
    timeout: IMPORT_TIMEOUT_MS,
  };
}

const clientImportApi = api.injectEndpoints({
  endpoints: (build) => ({
    previewImport: build.mutation<ImportResult, ImportRequest>({
      query: (request) => buildHttpRequest(request, { dryRun: true }),
    }),
    importClients: build.mutation<ImportResult, ImportRequest & { idempotencyKey: string }>({
      query: ({ idempotencyKey, ...request }) =>
        buildHttpRequest(request, {
          dryRun: false,
          headers: { 'Idempotency-Key': idempotencyKey },
        }),
      invalidatesTags: ['Client', 'Thread', 'Dashboard'],
    }),
  }),
});

export const { usePreviewImportMutation, useImportClientsMutation } = clientImportApi;
