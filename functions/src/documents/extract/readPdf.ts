import type { FileFault } from '@domain/documents/fileFaults';
import { MAX_PAGE_CHARACTERS, MAX_PAGES } from '@domain/documents/limits';
import { packPage, type PackedPage } from '@domain/documents/textChunks';
import { openDocument } from './openDocument';
import { fileAccessTo, loadPdfium } from './pdfium';
import { readPage } from './readPage';

/** PDFium keeps all that it has parsed until the document is closed. */
const PAGES_PER_OPENING = 100;
const LOCKED_ERRORS = [4, 5];

export type Extraction = { pages: PackedPage[] } | { fault: FileFault };

/** Which of several equal runs of pages to read. */
export type Share = { part: number; parts: number };

/** Holds its thread until it is done; servers call `extractPdf`. */
export async function readPdf(
  bytes: Uint8Array,
  { part, parts }: Share = { part: 0, parts: 1 },
  onPageRead?: (characters: number) => void,
): Promise<Extraction> {
  const pdfium = await loadPdfium();
  const file = fileAccessTo(pdfium, bytes);
  let document = openDocument(pdfium, file);
  if (!document) {
    const isLocked = LOCKED_ERRORS.includes(pdfium.FPDF_GetLastError());
    return { fault: isLocked ? 'needsPassword' : 'damaged' };
  }
  const { pageCount } = document;
  if (pageCount < 1) return { fault: 'damaged' };
  if (pageCount > MAX_PAGES) return { fault: 'tooManyPages' };

  const pages: PackedPage[] = [];
  const [first, end] = [part, part + 1].map(edge =>
    Math.ceil((edge * pageCount) / parts),
  );
  for (let index = first; index < end; index++) {
    if (index > first && index % PAGES_PER_OPENING === 0) {
      document?.close();
      document = openDocument(pdfium, file);
    }
    const handle = document?.loadPage(index);
    if (!handle) return { fault: 'damaged' };
    const page = readPage(pdfium, handle);
    pdfium.FPDF_ClosePage(handle);
    if (page.text.length > MAX_PAGE_CHARACTERS) return { fault: 'tooMuchText' };
    pages.push(packPage(page));
    onPageRead?.(page.text.length);
  }
  return { pages };
}
