import { Worker } from 'node:worker_threads';
import { READING_TIME } from '@domain/documents/limits';
import { judgeBytes } from './judgeBytes';
import type { Extraction } from './readPdf';
import type { WorkerMessage } from './worker';

/**
 * Reads a file in a thread of its own, which is ended if it takes too long, so that
 * it holds up no other request. Bytes in a `SharedArrayBuffer` are not copied.
 */
export async function extractPdf(
  bytes: Uint8Array,
  allowedTime = READING_TIME,
): Promise<Extraction> {
  const fault = judgeBytes(bytes);
  if (fault) return { fault };

  const worker = new Worker(require.resolve('#pdfWorker'), {
    workerData: bytes,
    execArgv: [],
  });
  const timers: NodeJS.Timeout[] = [];
  try {
    return await new Promise<Extraction>((resolve, reject) => {
      const giveUp = (): void => resolve({ fault: 'tooComplex' });
      const pageTimer = setTimeout(giveUp, allowedTime.perPage);
      timers.push(pageTimer, setTimeout(giveUp, allowedTime.perFile));
      worker.on('message', (message: WorkerMessage) =>
        message === 'pageRead' ? pageTimer.refresh() : resolve(message),
      );
      // WebAssembly's RuntimeError is how PDFium stops when a file exhausts it.
      worker.on('error', (error: Error) =>
        error.name === 'RuntimeError' ? giveUp() : reject(error),
      );
    });
  } finally {
    timers.forEach(clearTimeout);
    await worker.terminate();
  }
}
