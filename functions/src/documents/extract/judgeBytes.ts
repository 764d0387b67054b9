import { sizeFault, type FileFault } from '@domain/documents/fileFaults';

/** PDF readers accept this much foreign matter before the header. */
const HEADER_REACH = 1024;
const END_MARK = '%%EOF';
const OLD_OFFICE = '\xd0\xcf\x11\xe0';
const OFFICE_ZIP_ENTRIES = [
  '[Content_Types].xml',
  'application/vnd.oasis.opendocument',
  'word/document.xml',
  'xl/workbook.xml',
  'ppt/presentation.xml',
];

function isOffice(file: Buffer, head: string): boolean {
  return head.startsWith('PK')
    ? OFFICE_ZIP_ENTRIES.some(entry => file.includes(entry))
    : head.startsWith(OLD_OFFICE) || head.startsWith('{\\rtf');
}

/** PDFium would repair such a file, and silently show fewer pages or an earlier revision. */
function isCutShort(file: Buffer): boolean {
  const end = file.lastIndexOf(END_MARK);
  return (
    end < 0 ||
    /\d\s+\d+\s+obj/.test(file.toString('latin1', end, end + 4 * HEADER_REACH))
  );
}

/** What is plainly wrong with a file, judged by its content and never its name. */
export function judgeBytes(bytes: Uint8Array): FileFault | null {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const head = file.toString('latin1', 0, HEADER_REACH);
  const wrongSize = sizeFault(file.length);
  if (wrongSize) return wrongSize;
  if (isOffice(file, head)) return 'office';
  if (head.startsWith('PK') || !head.includes('%PDF-')) return 'notPdf';
  return isCutShort(file) ? 'cutShort' : null;
}
