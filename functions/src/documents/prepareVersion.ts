import { describeFault } from '@domain/documents/fileFaults';
import { encodePageSizes } from '@domain/documents/pageSizes';
import type { TextChunk, Version } from '@domain/documents/records';
import { toChunks } from '@domain/documents/textChunks';
import { Refusal } from '@domain/Refusal';
import { sharedBytesStore } from '../core/files';
import { transact } from '../core/Work';
import { extractPdf } from './extract/extractPdf';
import { discardUpload, openUpload, type Uploader } from './uploads';

/** Keeps a commit under Firestore's 10 MiB even when each chunk is one enormous page. */
const CHUNKS_PER_COMMIT = 8;

/** A file that is on the host, checked, and has its text stored, but that nobody can read yet. */
export type PreparedVersion = Pick<
  Version,
  'id' | 'sizeBytes' | 'pageCount' | 'pageSizes' | 'hasText' | 'chunkStarts'
>;

async function storeChunks(
  uploadId: string,
  chunks: TextChunk[],
): Promise<void> {
  for (let from = 0; from < chunks.length; from += CHUNKS_PER_COMMIT) {
    await transact(async work => {
      // It may have been cancelled meanwhile, and nothing would remove its text.
      if (!(await work.get('uploads', uploadId))) return;
      for (const chunk of chunks.slice(from, from + CHUNKS_PER_COMMIT))
        work.set('textExtract', chunk, uploadId);
    });
  }
}

async function prepare(
  uploadId: string,
  bytes: Uint8Array,
): Promise<PreparedVersion> {
  const extraction = await extractPdf(bytes);
  if ('fault' in extraction) {
    await transact(work => discardUpload(work, uploadId));
    throw new Refusal(describeFault(extraction.fault), {
      code: 'invalid-argument',
      field: 'uploadId',
    });
  }
  const { pages } = extraction;
  const hasText = pages.some(page => page.text !== '');
  const chunks = hasText ? toChunks(pages) : [];
  await storeChunks(uploadId, chunks);
  return {
    id: uploadId,
    sizeBytes: bytes.length,
    pageCount: pages.length,
    pageSizes: encodePageSizes(pages),
    hasText,
    chunkStarts: chunks.map(chunk => chunk.firstPage),
  };
}

/** The half of publishing that runs outside a transaction, for a file that the app has sent. */
export async function prepareUpload(
  uploadId: string,
): Promise<PreparedVersion> {
  return prepare(uploadId, await sharedBytesStore().get(uploadId));
}

/** The same for a PDF that the server made. If it is never published, the sweep removes it. */
export async function prepareServerPdf(
  uploader: Uploader,
  bytes: Uint8Array,
): Promise<PreparedVersion> {
  const { id } = await transact(work => openUpload(work, uploader));
  await sharedBytesStore().put(id, bytes);
  return prepare(id, bytes);
}
