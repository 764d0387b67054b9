/// <reference types="vite/client" />
import {
  getDocument,
  GlobalWorkerOptions,
  PDFWorker,
  type PDFDocumentLoadingTask,
  type PDFDocumentProxy,
} from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import type { LocalFile } from '@typings/files';
import { blobOf } from './localFiles';

GlobalWorkerOptions.workerSrc = workerUrl;
// Started with the app, so that it is there offline, as a phone's renderer is.
const worker = new PDFWorker();

const resources = Object.entries(
  import.meta.glob<string>(
    '../../node_modules/pdfjs-dist/{cmaps,standard_fonts,wasm}/*.{bcmap,pfb,ttf,wasm}',
    { query: '?url&no-inline', import: 'default', exhaustive: true },
  ),
);

/** Hands pdf.js the character maps, fonts and image decoders that some files need. */
class BundledResources {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const [, urlOf] =
      resources.find(([path]) => path.endsWith(`/${filename}`)) ?? [];
    if (!urlOf) throw new Error(`pdf.js has no ${filename}`);
    return new Uint8Array(await (await fetch(await urlOf())).arrayBuffer());
  }
}

const opened = new Map<
  string,
  { task: Promise<PDFDocumentLoadingTask>; users: number }
>();

const load = async (file: LocalFile): Promise<PDFDocumentLoadingTask> =>
  getDocument({
    data: await blobOf(file).arrayBuffer(),
    worker,
    BinaryDataFactory: BundledResources,
  });

/** The pages on screen share one parsed document, which closes with the last of them. */
export function borrowDocument(file: LocalFile): {
  pdf: Promise<PDFDocumentProxy>;
  giveBack(): void;
} {
  const entry = opened.get(file.uri) ?? { task: load(file), users: 0 };
  opened.set(file.uri, entry);
  entry.users += 1;

  async function release(): Promise<void> {
    entry.users -= 1;
    if (entry.users > 0) return;
    opened.delete(file.uri);
    await (await entry.task).destroy();
  }
  return {
    pdf: entry.task.then(task => task.promise),
    // After the pages that replace this one have borrowed it.
    giveBack: () => setTimeout(() => release().catch(console.warn)),
  };
}
