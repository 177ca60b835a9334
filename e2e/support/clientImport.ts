import type { AppDriver } from './AppDriver';

/** Answers the import screen's file picker with a CSV file of `lines`. */
export async function chooseCsvFile(app: AppDriver, lines: string[]): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose a file');
  const file = {
    name: 'Client list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  };
  await (await fileChooser).setFiles(file);
}
