import type { Schemas } from '../../../api/types';
import { CALENDAR_YEAR_END_MONTH } from '../../../domain/taxPeriods';
import type { ImportResult } from '../../../services/clientImport';
import type { Tone } from '../../../theme/theme';
import { describeClient, getMonthName } from '../describeClient';

export interface PreviewRow {
  rowNumber: number;
  title: string;
  detail: string;
}

export interface PreviewGroup {
  label: string;
  tone: Tone;
  /** May exceed the length of `rows`, which the server caps. */
  rowCount: number;
  rows: PreviewRow[];
}

const REFUSAL_REASONS: Record<Schemas['ImportRowErrorCode'], string> = {
  extra_cells:
    'It has more cells than the headings. Put quotation marks around a name with a comma.',
  name_missing: 'The name is empty.',
  garbled_name:
    'Some letters of the name were damaged. Correct it, and save the file as .xlsx or CSV UTF-8.',
  invalid_name: 'The name is over 200 characters or has hidden characters.',
  full_tax_id: 'A full tax ID is in a column other than Tax ID.',
  invalid_kind:
    'The type is neither individual nor business. Correct it, or set its column to “Not imported”.',
  invalid_tax_id: 'The tax ID is neither 9 digits nor the last 4.',
  invalid_email: 'The email address isn’t valid.',
  invalid_phone: 'The phone number is damaged or too long.',
  invalid_fiscal_year_end: 'The year end isn’t clear. Write the month’s name, such as June.',
  invalid_status:
    'The status is neither active nor archived. Correct it, or set its column to “Not imported”.',
};

function describeNewRow(row: Schemas['ImportNewRow']): string {
  const yearEndText =
    row.fiscalYearEndMonth !== CALENDAR_YEAR_END_MONTH &&
    `${getMonthName(row.fiscalYearEndMonth)} year end`;
  const lines = [
    [describeClient(row), yearEndText, row.archived && 'Archived'],
    [row.email, row.phone],
  ];
  return lines
    .map((parts) => parts.filter(Boolean).join(' · '))
    .filter(Boolean)
    .join('\n');
}

export function listRefusedRows({ errors }: ImportResult): PreviewRow[] {
  return errors.map(({ rowNumber, name, code }) => ({
    rowNumber,
    title: name || 'No name',
    detail: REFUSAL_REASONS[code],
  }));
}

/** Returns the groups that have rows. */
export function buildPreviewGroups(result: ImportResult): PreviewGroup[] {
  const groups: PreviewGroup[] = [
    {
      label: 'New',
      tone: 'success',
      rowCount: result.createdCount,
      rows: result.newRows.map((row) => ({
        rowNumber: row.rowNumber,
        title: row.name,
        detail: describeNewRow(row),
      })),
    },
    {
      label: 'Refused',
      tone: 'danger',
      rowCount: result.errorCount,
      rows: listRefusedRows(result),
    },
    {
      label: 'Duplicates',
      tone: 'waiting',
      rowCount: result.duplicateCount,
      rows: result.duplicates.map(({ rowNumber, name, duplicateOfRowNumber }) => ({
        rowNumber,
        title: name,
        detail:
          duplicateOfRowNumber === null
            ? 'Already one of your clients'
            : `The same client as row ${duplicateOfRowNumber}`,
      })),
    },
    {
      label: 'Left out',
      tone: 'neutral',
      rowCount: result.ignoredRows.length,
      rows: result.ignoredRows.map(({ rowNumber, text }) => ({
        rowNumber,
        title: text,
        detail: 'A title, total, note or QuickBooks sub-customer',
      })),
    },
  ];
  return groups.filter(({ rowCount }) => rowCount > 0);
}
