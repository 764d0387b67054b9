import { database } from './world';
import type { Meeting } from '@domain/meetings/records';
import { extractPdf } from '../../functions/src/documents/extract/extractPdf';

export { writeMinutes } from '../../dev/fixtures/minutes';

/** The minutes, then their annexes. */
export async function filedPapers(meeting: Meeting) {
  const { documentIds } = await database.require('minutes', meeting.id);
  return Promise.all(documentIds.map(id => database.require('documents', id)));
}

export const squeezed = (text: string) => text.replace(/\s+/g, ' ').trim();

export async function textOfPdf(pdf: Blob) {
  const { pages } = await extractPdf(new Uint8Array(await pdf.arrayBuffer()));
  return squeezed(pages.map(page => page.text).join(' '));
}
