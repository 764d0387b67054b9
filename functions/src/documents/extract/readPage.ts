import type { PageText } from '@domain/documents/pageText';
import type { Pdfium } from './pdfium';
import { readLines, type Bounds } from './readWords';

const overlaps = (a: Bounds, b: Bounds): boolean =>
  a.right >= b.left &&
  a.left <= b.right &&
  a.top >= b.bottom &&
  a.bottom <= b.top;

const share = (value: number, from: number, to: number): number =>
  Math.min(1, Math.max(0, (value - from) / (to - from) || 0));

/** x, y, width and height on the page as it is shown: cropped, then turned clockwise. */
function shownBox(word: Bounds, crop: Bounds, quarterTurns: number): number[] {
  let x = share(word.left, crop.left, crop.right);
  let y = share(word.top, crop.top, crop.bottom);
  let width = share(word.right, crop.left, crop.right) - x;
  let height = share(word.bottom, crop.top, crop.bottom) - y;
  for (let turn = 0; turn < quarterTurns; turn++)
    [x, y, width, height] = [Math.max(0, 1 - y - height), x, height, width];
  return [x, y, width, height];
}

export function readPage(pdfium: Pdfium, page: number): PageText {
  const [left, top, right, bottom] = pdfium.readRectangle(address =>
    pdfium.FPDF_GetPageBoundingBox(page, address),
  );
  const crop = { left, top, right, bottom };
  const quarterTurns = pdfium.FPDFPage_GetRotation(page);
  const textPage = pdfium.FPDFText_LoadPage(page);
  const lines = readLines(pdfium, textPage)
    .map(line => line.filter(word => overlaps(word, crop)))
    .filter(line => line.length > 0);
  pdfium.FPDFText_ClosePage(textPage);

  const boxes: number[] = [];
  for (const line of lines)
    for (const word of line) boxes.push(...shownBox(word, crop, quarterTurns));
  return {
    width: pdfium.FPDF_GetPageWidthF(page),
    height: pdfium.FPDF_GetPageHeightF(page),
    text: lines.map(line => line.map(word => word.text).join(' ')).join('\n'),
    boxes,
  };
}
