import './stack';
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
