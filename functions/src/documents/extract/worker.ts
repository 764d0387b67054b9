import { parentPort, workerData } from 'node:worker_threads';
import type { FileFault } from '@domain/documents/fileFaults';
import type { PackedPage } from '@domain/documents/textChunks';
import { readPages } from './readPdf';

/** Each page as it is read, so that a book's text is held once, and then the outcome. */
export type WorkerMessage = PackedPage | { fault: FileFault | null };

const tell = (message: WorkerMessage): void => parentPort?.postMessage(message);

void readPages(workerData.bytes, workerData.share, tell).then(fault =>
  tell({ fault }),
);
