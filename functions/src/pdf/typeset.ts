import { buffer } from 'node:stream/consumers';
import type { Block, Printout } from '@domain/minutes/printout';
import { t } from '@domain/text';
import { fontPath, printable, type Face } from './typeface';

type Pdf = PDFKit.PDFDocument;

const [PAGE_WIDTH, PAGE_HEIGHT] = [595.28, 841.89];
const MARGIN = 68;
const RIGHT = PAGE_WIDTH - MARGIN;
const BOTTOM = PAGE_HEIGHT - MARGIN;
const LABEL_WIDTH = 92;
const DECISION_INDENT = 14;
const INK = {
  navy: '#0d2647',
  body: '#1c2433',
  grey: '#546175',
  gold: '#f5a623',
  rule: '#d5dce6',
};

const STYLES = {
  overline: ['bold', 9.5, INK.grey],
  title: ['bold', 25, INK.navy],
  subtitle: ['regular', 14, INK.navy],
  heading: ['bold', 12.5, INK.navy],
  strong: ['bold', 10.5, INK.navy],
  paragraph: ['regular', 10.5, INK.body],
  note: ['italic', 10, INK.grey],
  footer: ['regular', 8.5, INK.grey],
} satisfies Record<string, [Face, number, string]>;
type Style = keyof typeof STYLES;

const LINE = 16;
const LETTERS_PER_LINE = 75;

function styled(pdf: Pdf, style: Style): Pdf {
  const [face, size, color] = STYLES[style];
  return pdf.font(fontPath(face)).fontSize(size).fillColor(color);
}

function write(
  pdf: Pdf,
  style: Style,
  text: string,
  gapAfter: number,
  indent = 0,
): void {
  const left = MARGIN + indent;
  // A new page resets the font.
  const restyle = (): Pdf => styled(pdf, style);
  pdf.on('pageAdded', restyle);
  restyle().text(printable(text), left, pdf.y, {
    width: RIGHT - left,
    lineGap: 3.5,
  });
  pdf.off('pageAdded', restyle);
  pdf.y += gapAfter;
}

/** Starts a new page unless this many lines still fit. */
function keepLines(pdf: Pdf, count: number): void {
  if (pdf.y + count * LINE > BOTTOM) pdf.addPage();
}

function rule(pdf: Pdf, y: number): void {
  pdf.rect(MARGIN, y, RIGHT - MARGIN, 0.5).fill(INK.rule);
}

/** Runs a gold bar down the left of whatever `draw` writes, over as many pages as that takes. */
function barred(pdf: Pdf, draw: () => void): void {
  const first = { page: pdf.bufferedPageRange().count - 1, y: pdf.y };
  draw();
  const last = { page: pdf.bufferedPageRange().count - 1, y: pdf.y };
  for (let page = first.page; page <= last.page; page++) {
    const top = page === first.page ? first.y : MARGIN;
    pdf.switchToPage(page);
    pdf
      .rect(MARGIN, top - 1, 2.5, (page === last.page ? last.y : BOTTOM) - top)
      .fill(INK.gold);
  }
}

function writeBlock(pdf: Pdf, block: Block): void {
  switch (block.kind) {
    case 'heading':
      pdf.y += 13;
      keepLines(pdf, 7);
      write(pdf, 'heading', block.text, 10);
      return rule(pdf, pdf.y - 8);
    case 'fact': {
      keepLines(pdf, 2);
      const top = pdf.y;
      write(pdf, 'strong', block.label, 0);
      pdf.y = top;
      return write(pdf, 'paragraph', block.text, 6, LABEL_WIDTH);
    }
    case 'decision':
      pdf.y += 3;
      keepLines(pdf, Math.min(3 + block.text.length / LETTERS_PER_LINE, 14));
      barred(pdf, () => {
        write(pdf, 'strong', block.label, 2, DECISION_INDENT);
        write(pdf, 'paragraph', block.text, 2, DECISION_INDENT);
        write(pdf, 'strong', block.outcome, 0, DECISION_INDENT);
      });
      pdf.y += 10;
      return;
    default:
      return write(pdf, block.kind, block.text, 7);
  }
}

function writeFooters(pdf: Pdf, footer: string): void {
  const { count } = pdf.bufferedPageRange();
  const y = BOTTOM + 24;
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    rule(pdf, y - 8);
    const number = t('minutes.paper.page', { page: page + 1, pages: count });
    styled(pdf, 'footer')
      .text(printable(footer), MARGIN, y, { lineBreak: false })
      .text(number, RIGHT - pdf.widthOfString(number), y, { lineBreak: false });
  }
}

/** Sets a printout on A4. A fact's label and the footer must each be short enough for one line. */
export async function typeset({
  overline,
  title,
  subtitle,
  footer,
  blocks,
}: Printout): Promise<Buffer> {
  // Loaded on use, since it would slow the start of every function.
  const PdfDocument: Pdf = require('pdfkit');
  const pdf = new PdfDocument({
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    margin: MARGIN,
    bufferPages: true,
    font: fontPath('regular'),
    info: { Title: `${title}: ${subtitle}`, Creator: t('common.appName') },
  });
  write(pdf, 'overline', overline, 8);
  write(pdf, 'title', title, 2);
  write(pdf, 'subtitle', subtitle, 28);
  pdf.rect(MARGIN, pdf.y - 20, 56, 2.5).fill(INK.gold);
  for (const block of blocks) writeBlock(pdf, block);
  writeFooters(pdf, footer);
  pdf.end();
  return buffer(pdf);
}
