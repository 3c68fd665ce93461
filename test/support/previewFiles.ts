import type { Page } from '@playwright/test';
import { pressButtons } from './previewPage';

/** From Settings, exports with the sheet's default options and resolves to the download. */
export async function downloadExport(page: Page) {
  const pendingDownload = page.waitForEvent('download');
  await pressButtons(page, 'Export data', 'Export');
  return pendingDownload;
}

/** From Settings, opens Import and picks a file with `content`. */
export async function chooseImportFile(page: Page, content: Buffer | string) {
  const pendingChooser = page.waitForEvent('filechooser');
  await pressButtons(page, 'Import data', 'Choose a file');
  const file = {
    name: 'export',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  };
  await (await pendingChooser).setFiles(file);
}
