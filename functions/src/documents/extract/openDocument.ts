import type { Pdfium } from './pdfium';

const AS_DISPLAYED = 0;
const FLATTENED = 1;
const FORM_FIELD = 20;

export interface OpenDocument {
  pageCount: number;
  /** Zero when the page cannot be read. */
  loadPage(index: number): number;
  close(): void;
}

function hasFormField(pdfium: Pdfium, page: number): boolean {
  const count = pdfium.FPDFPage_GetAnnotCount(page);
  for (let index = 0; index < count; index++) {
    const annotation = pdfium.FPDFPage_GetAnnot(page, index);
    const kind = pdfium.FPDFAnnot_GetSubtype(annotation);
    pdfium.FPDFPage_CloseAnnot(annotation);
    if (kind === FORM_FIELD) return true;
  }
  return false;
}

/** A form's values become part of a page's text only once they are drawn into it. */
function withFormValues(
  pdfium: Pdfium,
  handle: number,
  plain: OpenDocument,
): OpenDocument {
  const settings = pdfium.PDFiumExt_OpenFormFillInfo();
  const form = pdfium.PDFiumExt_InitFormFillEnvironment(handle, settings);
  return {
    ...plain,
    loadPage(index) {
      const page = plain.loadPage(index);
      // Flattening parses a page twice more, even one that has only links.
      if (!page || !hasFormField(pdfium, page)) return page;
      pdfium.FORM_OnAfterLoadPage(page, form);
      pdfium.FORM_OnBeforeClosePage(page, form);
      if (pdfium.FPDFPage_Flatten(page, AS_DISPLAYED) !== FLATTENED)
        return page;
      pdfium.FPDF_ClosePage(page);
      return plain.loadPage(index);
    },
    close() {
      pdfium.PDFiumExt_ExitFormFillEnvironment(form);
      pdfium.PDFiumExt_CloseFormFillInfo(settings);
      plain.close();
    },
  };
}

/** Null when PDFium cannot open it; `FPDF_GetLastError` then says why. */
export function openDocument(
  pdfium: Pdfium,
  fileAccess: number,
): OpenDocument | null {
  const handle = pdfium.FPDF_LoadCustomDocument(fileAccess, '');
  if (!handle) return null;
  const plain: OpenDocument = {
    pageCount: pdfium.FPDF_GetPageCount(handle),
    loadPage: index => pdfium.FPDF_LoadPage(handle, index),
    close: () => pdfium.FPDF_CloseDocument(handle),
  };
  return pdfium.FPDF_GetFormType(handle)
    ? withFormValues(pdfium, handle, plain)
    : plain;
}
