import { readFileSync } from 'node:fs';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

/** The parts of Emscripten's runtime that are used here. The views are replaced whenever memory grows. */
interface Runtime {
  HEAPU8: Uint8Array;
  HEAPU32: Uint32Array;
  HEAPF32: Float32Array;
  wasmExports: { malloc(bytes: number): number };
  addFunction(callback: (...args: number[]) => number, types: string): number;
}

export type Pdfium = Omit<WrappedPdfiumModule, 'pdfium'> & {
  runtime: Runtime;
  /** Calls a function that fills in a rectangle, and returns its left, top, right and bottom. */
  readRectangle(fill: (address: number) => unknown): Float32Array;
};

export async function loadPdfium(): Promise<Pdfium> {
  const library = await init({
    wasmBinary: readFileSync(require.resolve('@embedpdf/pdfium/pdfium.wasm')),
  });
  library.PDFiumExt_Init();
  const runtime = library.pdfium as unknown as Runtime;
  const rectangle = runtime.wasmExports.malloc(16);
  return {
    ...library,
    runtime,
    readRectangle(fill) {
      fill(rectangle);
      return runtime.HEAPF32.subarray(rectangle / 4, rectangle / 4 + 4);
    },
  };
}

/** An `FPDF_FILEACCESS`, through which PDFium reads only the parts that it needs. */
export function fileAccessTo({ runtime }: Pdfium, bytes: Uint8Array): number {
  const readBlock = runtime.addFunction((_owner, from, into, length) => {
    runtime.HEAPU8.set(bytes.subarray(from, from + length), into);
    return 1;
  }, 'iiiii');
  const access = runtime.wasmExports.malloc(12);
  runtime.HEAPU32.set([bytes.length, readBlock, 0], access / 4);
  return access;
}
