import { parentPort, workerData } from 'node:worker_threads';
import { readPdf, type Extraction } from './readPdf';

export type WorkerMessage = 'pageRead' | Extraction;

const tell = (message: WorkerMessage): void => parentPort?.postMessage(message);

void readPdf(workerData, () => tell('pageRead')).then(tell);
