import { parentPort, workerData } from 'node:worker_threads';
import { readPdf, type Extraction } from './readPdf';

/** The length of each page's text as it is read, and then the outcome. */
export type WorkerMessage = number | Extraction;

const tell = (message: WorkerMessage): void => parentPort?.postMessage(message);

void readPdf(workerData.bytes, workerData.share, tell).then(tell);
