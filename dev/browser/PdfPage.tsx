import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { PdfPageProps } from '@typings/pageViews';
import { borrowDocument } from './pdfDocuments';

async function draw(
  pdf: PDFDocumentProxy,
  number: number,
  width: number,
  signal: AbortSignal,
): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(number);
  signal.throwIfAborted();
  const viewport = page.getViewport({
    scale: (width * devicePixelRatio) / page.getViewport({ scale: 1 }).width,
  });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.round(viewport.width),
    height: Math.round(viewport.height),
    style: 'display: block; width: 100%; height: 100%',
  });
  const drawing = page.render({ canvas, viewport });
  signal.addEventListener('abort', () => drawing.cancel());
  await drawing.promise;
  signal.throwIfAborted();
  return canvas;
}

/** pdf.js stands in for react-native-pdf. */
export function PdfPage({
  file,
  page,
  width,
  height,
  onRendered,
  onError,
}: PdfPageProps): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  const show = useEffectEvent((canvas: HTMLCanvasElement) => {
    frame.current?.replaceChildren(canvas);
    onRendered?.();
  });
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const request = new AbortController();
    const { pdf, giveBack } = borrowDocument(file);
    pdf
      .then(loaded => draw(loaded, page, width, request.signal))
      .then(
        canvas => show(canvas),
        error => request.signal.aborted || fail(error),
      );
    return () => {
      request.abort();
      giveBack();
    };
  }, [file, page, width]);

  return <div ref={frame} style={{ width, height }} />;
}
