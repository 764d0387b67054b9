import './stack';
import type { Page } from '@playwright/test';
import { uploadPaper, type PaperDetails } from '../../dev/fixtures/documents';
import { plainPdf } from '../../dev/fixtures/pdf';
import type { TestBoard } from './world';

/** Publishes a paper as the board's administrator. The same title again makes its next version. */
export async function publishPaper(
  { boardId, admin }: Pick<TestBoard, 'boardId' | 'admin'>,
  {
    pages = ['A paper for the board.'],
    ...details
  }: PaperDetails & { pages?: string[] | Uint8Array },
) {
  const pdf = Array.isArray(pages) ? await plainPdf(pages) : pages;
  return uploadPaper(admin.identity, boardId, pdf, details);
}

/** On the Upload screen, picks files by name and content. */
export async function chooseFiles(page: Page, files: Record<string, Buffer>) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /Choose files|Add more files/ }).click(),
  ]);
  await chooser.setFiles(
    Object.entries(files).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: 'application/octet-stream',
    })),
  );
}
