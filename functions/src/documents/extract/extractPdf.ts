import { Worker } from 'node:worker_threads';
import { MAX_FILE_CHARACTERS, READING_TIME } from '@domain/documents/limits';
import type { PackedPage } from '@domain/documents/textChunks';
import { judgeBytes } from './judgeBytes';
import type { Extraction } from './readPdf';
import type { WorkerMessage } from './worker';

/** In bytes. A second thread costs a smaller file more time than it saves, and a larger one too much memory. */
const TWO_THREADS = { from: 500_000, to: 40_000_000 };

function startWorkers(bytes: Uint8Array): Worker[] {
  const parts =
    bytes.length >= TWO_THREADS.from && bytes.length <= TWO_THREADS.to ? 2 : 1;
  return Array.from(
    { length: parts },
    (_, part) =>
      new Worker(require.resolve('#pdfWorker'), {
        workerData: { bytes, share: { part, parts } },
        execArgv: [],
        // By default, each thread's short-lived garbage grows to 48 MB.
        resourceLimits: { maxYoungGenerationSizeMb: 8 },
      }),
  );
}

/**
 * Reads a file in threads of its own, which are ended if they take too long, so that
 * it holds up no other request. Bytes in a `SharedArrayBuffer` are not copied.
 */
export async function extractPdf(
  bytes: Uint8Array,
  allowedTime = READING_TIME,
): Promise<Extraction> {
  const fault = judgeBytes(bytes);
  if (fault) return { fault };

  const workers = startWorkers(bytes);
  const timers: NodeJS.Timeout[] = [];
  try {
    return await new Promise<Extraction>((resolve, reject) => {
      const giveUp = (): void => resolve({ fault: 'tooComplex' });
      const runs = workers.map((): PackedPage[] => []);
      let unfinished = workers.length;
      let characters = 0;
      timers.push(setTimeout(giveUp, allowedTime.perFile));
      workers.forEach((worker, part) => {
        const pageTimer = setTimeout(giveUp, allowedTime.perPage);
        timers.push(pageTimer);
        worker.on('message', (message: WorkerMessage) => {
          if ('text' in message) {
            pageTimer.refresh();
            runs[part].push(message);
            characters += message.text.length;
            if (characters > MAX_FILE_CHARACTERS)
              resolve({ fault: 'tooMuchText' });
          } else if (message.fault) {
            resolve({ fault: message.fault });
          } else {
            clearTimeout(pageTimer);
            unfinished -= 1;
            if (unfinished === 0) resolve({ pages: runs.flat() });
          }
        });
        // WebAssembly's RuntimeError is how PDFium stops when a file exhausts it.
        worker.on('error', (error: Error) =>
          error.name === 'RuntimeError' ? giveUp() : reject(error),
        );
      });
    });
  } finally {
    await Promise.all(workers.map(worker => worker.terminate()));
    timers.forEach(clearTimeout);
  }
}
