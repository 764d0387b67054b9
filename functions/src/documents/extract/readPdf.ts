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

/** Hands over each page as it is read, and returns what stopped it, if anything did. */
export async function readPages(
  bytes: Uint8Array,
  { part, parts }: Share,
  onPage: (page: PackedPage) => void,
): Promise<FileFault | null> {
  const pdfium = await loadPdfium();
  const file = fileAccessTo(pdfium, bytes);
  let document = openDocument(pdfium, file);
  if (!document) {
    const isLocked = LOCKED_ERRORS.includes(pdfium.FPDF_GetLastError());
    return isLocked ? 'needsPassword' : 'damaged';
  }
  const { pageCount } = document;
  if (pageCount < 1) return 'damaged';
  if (pageCount > MAX_PAGES) return 'tooManyPages';

  const [first, end] = [part, part + 1].map(edge =>
    Math.ceil((edge * pageCount) / parts),
  );
  for (let index = first; index < end; index++) {
    if (index > first && index % PAGES_PER_OPENING === 0) {
      document?.close();
      document = openDocument(pdfium, file);
    }
    const handle = document?.loadPage(index);
    if (!handle) return 'damaged';
    const page = readPage(pdfium, handle);
    pdfium.FPDF_ClosePage(handle);
    if (page.text.length > MAX_PAGE_CHARACTERS) return 'tooMuchText';
    onPage(packPage(page));
  }
  return null;
}

/** Holds its thread until it is done; servers call `extractPdf`. */
export async function readPdf(bytes: Uint8Array): Promise<Extraction> {
  const pages: PackedPage[] = [];
  const whole = { part: 0, parts: 1 };
  const fault = await readPages(bytes, whole, page => pages.push(page));
  return fault ? { fault } : { pages };
}
