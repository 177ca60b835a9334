import type { Option } from '../../../components/OptionRow';
import type { ColumnMapping, ImportField } from '../../../services/clientImport';

const FIELD_TEXTS: Record<ImportField, { label: string; description?: string }> = {
  name: { label: 'Name', description: 'The whole name of a person or a business' },
  firstName: { label: 'First name' },
  middleName: { label: 'Middle name' },
  lastName: { label: 'Last name' },
  suffix: { label: 'Suffix' },
  company: { label: 'Company', description: 'Used when a row has no Name' },
  personName: {
    label: 'Person',
    description: 'A full name, used when a row has no Name or Company',
  },
  kind: { label: 'Type', description: 'Individual or business, or a form such as 1040' },
  taxId: { label: 'Tax ID', description: 'SSN or EIN; only the last 4 digits are kept' },
  ein: { label: 'EIN', description: 'When businesses have a column of their own' },
  email: { label: 'Email' },
  phone: { label: 'Phone' },
  fiscalYearEnd: { label: 'Fiscal year end' },
  status: { label: 'Status', description: 'Active or archived' },
};

// As in server/src/tickbook/client_import/columns.py.
const NAME_FIELDS: (ImportField | null)[] = ['name', 'company', 'personName', 'lastName'];
const REPEATABLE_FIELDS: (ImportField | null)[] = ['taxId', 'ein', 'email', 'phone'];

const UNMAPPED_LABEL = 'Not imported';

export const FIELD_OPTIONS: Option<ImportField | null>[] = [
  { value: null, label: UNMAPPED_LABEL },
  ...(Object.keys(FIELD_TEXTS) as ImportField[]).map((value) => ({ value, ...FIELD_TEXTS[value] })),
];

export function getFieldLabel(field: ImportField | null): string {
  return field ? FIELD_TEXTS[field].label : UNMAPPED_LABEL;
}

export function hasNameColumn(mapping: ColumnMapping): boolean {
  return mapping.some((field) => NAME_FIELDS.includes(field));
}

/** Maps the column at `columnIndex`, and takes `field` from another column unless it may repeat. */
export function assignField(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  return mapping.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field && !REPEATABLE_FIELDS.includes(field) ? null : currentField;
  });
}

/** Returns a spreadsheet's letters for a 0-based column index: A, …, Z, AA. */
export function getColumnLetters(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : getColumnLetters(Math.floor(index / 26) - 1) + letter;
}
