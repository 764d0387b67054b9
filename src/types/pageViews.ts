import type { LocalFile } from './files';

/** Draws one page of a PDF to fill exactly `width` × `height` points. It handles no touches. */
export interface PdfPageProps {
  file: LocalFile;
  /** From 1. */
  page: number;
  width: number;
  height: number;
  onRendered?(): void;
  onError(error: unknown): void;
}

/** A clear pad that fills its parent. It shows a stroke while it is drawn, hands it over, and clears itself. */
export interface InkPadProps {
  color: string;
  /** In points. */
  strokeWidth: number;
  /** In points from the pad's top left. */
  onStroke(points: { x: number; y: number }[]): void;
}
