import { readFile } from 'node:fs/promises';
import { describeFault, type FileFault } from '@domain/documents/fileFaults';
import type { PageText } from '@domain/documents/pageText';
import { unpackPage } from '@domain/documents/textChunks';
import { judgeBytes } from '../../functions/src/documents/extract/judgeBytes';
import { readPdf } from '../../functions/src/documents/extract/readPdf';

/** Runs the server's extractor on a file. A refusal's `cause` is its `FileFault`. */
export async function pagesOfFile(path: string): Promise<PageText[]> {
  const bytes = await readFile(path);
  const fault = judgeBytes(bytes);
  const extraction = fault ? { fault } : await readPdf(bytes);
  if ('pages' in extraction) return extraction.pages.map(unpackPage);
  throw new Error(`${path}: ${describeFault(extraction.fault)}`, {
    cause: extraction.fault,
  });
}

export async function textOfFile(
  path: string,
): Promise<{ status: string; pages: string[] }> {
  try {
    const pages = (await pagesOfFile(path)).map(page => page.text);
    return { status: pages.some(Boolean) ? 'text' : 'no-text', pages };
  } catch (error) {
    if ((error as Error).cause !== ('needsPassword' satisfies FileFault))
      throw error;
    return { status: 'needs-password', pages: [] };
  }
}
