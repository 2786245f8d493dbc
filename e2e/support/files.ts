import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { API_URL, type TestUser } from './api';
import { pressButton } from './test';

/** Presses the button that opens the file picker, and picks a file with `content`. */
export async function pickCsvFile(page: Page, buttonName: string, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const file = { name: 'clients.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

/** Presses the button that shares a file, and returns its name and text, byte order mark included. */
export async function receiveSharedFile(page: Page, buttonName: string | RegExp) {
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

/** Returns the updated account. */
export async function uploadAccountPhoto({ token }: TestUser) {
  const body = new FormData();
  body.append('file', new Blob([await readFile('assets/images/icon.png')]), 'photo.png');
  const headers = { Authorization: `Bearer ${token}` };
  return (await fetch(`${API_URL}/me/photo`, { method: 'PUT', headers, body })).json();
}
