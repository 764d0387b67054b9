import { readFileSync } from 'node:fs';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import { READING_MEMORY } from '@domain/documents/limits';

/** The parts of Emscripten's runtime that are used here. The views are replaced whenever memory grows. */
interface Runtime {
  HEAPU8: Uint8Array;
  HEAPU32: Uint32Array;
  HEAPF32: Float32Array;
  /** The calls that are made for each character are several times faster without their wrappers. */
  wasmExports: Pick<
    WrappedPdfiumModule,
    'FPDFText_GetUnicode' | 'FPDFText_GetLooseCharBox'
  > & { malloc(bytes: number): number };
  addFunction(callback: (...args: number[]) => number, types: string): number;
}

export type Pdfium = Omit<WrappedPdfiumModule, 'pdfium'> & {
  runtime: Runtime;
  /** Calls a function that fills in a rectangle, and returns its left, top, right and bottom. */
  readRectangle(fill: (address: number) => unknown): Float32Array;
};

/** A small file can unfold into gigabytes, and would take the other uploads down with it. */
function instantiateWithinLimit(
  imports: WebAssembly.Imports,
  onReady: (instance: WebAssembly.Instance) => void,
): WebAssembly.Exports {
  const grow = imports.env.emscripten_resize_heap as (bytes: number) => boolean;
  imports.env.emscripten_resize_heap = (bytes: number): boolean =>
    bytes <= READING_MEMORY && grow(bytes);
  const code = readFileSync(require.resolve('@embedpdf/pdfium/pdfium.wasm'));
  const instance = new WebAssembly.Instance(
    new WebAssembly.Module(code),
    imports,
  );
  onReady(instance);
  return instance.exports;
}

export async function loadPdfium(): Promise<Pdfium> {
  const library = await init({ instantiateWasm: instantiateWithinLimit });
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
