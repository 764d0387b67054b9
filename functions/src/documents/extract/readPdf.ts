import type { FileFault } from '@domain/documents/fileFaults';
import {
  MAX_FILE_CHARACTERS,
  MAX_PAGE_CHARACTERS,
  MAX_PAGES,
} from '@domain/documents/limits';
import { packPage, type PackedPage } from '@domain/documents/textChunks';
import { fileAccessTo, loadPdfium, type Pdfium } from './pdfium';
import { readPage } from './readPage';

/** PDFium keeps all that it has parsed until the document is closed. */
const PAGES_PER_OPENING = 100;
const LOCKED_ERRORS = [4, 5];
const AS_DISPLAYED = 0;
const FLATTENED = 1;

export type Extraction = { pages: PackedPage[] } | { fault: FileFault };

/** A form's values become part of the page's text only once they are drawn into it. */
function loadFilledPage(
  pdfium: Pdfium,
  document: number,
  index: number,
): number {
  const page = pdfium.FPDF_LoadPage(document, index);
  if (!page || !pdfium.FPDF_GetFormType(document)) return page;
  if (pdfium.FPDFPage_Flatten(page, AS_DISPLAYED) !== FLATTENED) return page;
  pdfium.FPDF_ClosePage(page);
  return pdfium.FPDF_LoadPage(document, index);
}

/** Holds its thread until it is done; servers call `extractPdf`. */
export async function readPdf(
  bytes: Uint8Array,
  onPageRead: () => void,
): Promise<Extraction> {
  const pdfium = await loadPdfium();
  const file = fileAccessTo(pdfium, bytes);
  let document = pdfium.FPDF_LoadCustomDocument(file, '');
  if (!document) {
    const isLocked = LOCKED_ERRORS.includes(pdfium.FPDF_GetLastError());
    return { fault: isLocked ? 'needsPassword' : 'damaged' };
  }
  const pageCount = pdfium.FPDF_GetPageCount(document);
  if (pageCount < 1) return { fault: 'damaged' };
  if (pageCount > MAX_PAGES) return { fault: 'tooManyPages' };

  const pages: PackedPage[] = [];
  let characters = 0;
  for (let index = 0; index < pageCount; index++) {
    if (index > 0 && index % PAGES_PER_OPENING === 0) {
      pdfium.FPDF_CloseDocument(document);
      document = pdfium.FPDF_LoadCustomDocument(file, '');
    }
    const handle = loadFilledPage(pdfium, document, index);
    if (!handle) return { fault: 'damaged' };
    const page = readPage(pdfium, handle);
    pdfium.FPDF_ClosePage(handle);
    characters += page.text.length;
    if (
      page.text.length > MAX_PAGE_CHARACTERS ||
      characters > MAX_FILE_CHARACTERS
    )
      return { fault: 'tooMuchText' };
    pages.push(packPage(page));
    onPageRead();
  }
  return { pages };
}
