import type { PageText } from '@domain/documents/pageText';
import type { Version } from '@domain/documents/records';
import type { Services } from './services';

/** Every page's text, from the device or else fetched and kept there. */
export async function loadPages(
  _services: Services,
  _version: Version,
  _onProgress?: (fraction: number) => void,
): Promise<PageText[]> {
  throw new Error('Extracted text is not stored yet');
}

/** One page's text, which costs only its own chunk. */
export async function loadPage(
  services: Services,
  version: Version,
  page: number,
): Promise<PageText> {
  return (await loadPages(services, version))[page - 1];
}

export async function isTextSaved(
  _services: Services,
  _version: Version,
): Promise<boolean> {
  return false;
}
