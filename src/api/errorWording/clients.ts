export const clientsWording: Record<string, string> = {
  client_has_jobs: 'This client has jobs now, so they can only be archived.',

  file_too_large:
    'This file is larger than 5 MB. Remove the columns you don’t need, or split it in two.',
  too_many_rows: 'This file has more than 20,000 rows. Split it, and import one part at a time.',
  workbook_too_large:
    'This workbook holds too much to read. Copy the client list to a new workbook, or save it as CSV.',
  no_rows: 'There are no clients in this file. Check that it’s the right one.',
  unreadable_text:
    'The text in this file can’t be read. Open it in Excel and save it as CSV UTF-8 or .xlsx.',
  unreadable_workbook:
    'This isn’t an Excel workbook, or it’s damaged. Save it again as .xlsx or CSV.',
  protected_workbook: 'This workbook has a password. Save a copy without one, and import that.',
  unsupported_format: 'This kind of file can’t be imported. Save the list as CSV or .xlsx.',
  unbalanced_quote:
    'A quotation mark is out of place. Fix it, or open the file in Excel and save it as .xlsx.',
  ambiguous_sheet:
    'This workbook has more than one list. Choose the sheet to import; you can import the others afterwards.',
  ambiguous_columns:
    'Two columns have the same heading. Check that the right one is used for the name.',
  name_column_missing: 'Tap the column that holds the client’s name.',
};
