import { compareTexts, type Comparison } from '@domain/compare/comparison';
import { carried, type NoteParts } from '@domain/compare/notes/carry';
import { Counterparts } from '@domain/compare/notes/Counterparts';
import {
  inSlices,
  mapInSteps,
  type Cancellation,
} from '@domain/compare/slices';
import type { Both } from '@domain/compare/spans';
import type { Version } from '@domain/documents/records';
import { loadPages } from './paperText.service';
import type { Services } from './services';

export async function compareVersions(
  services: Services,
  versions: Both<Version>,
  signal: Cancellation,
): Promise<Comparison> {
  const [before, after] = await Promise.all([
    loadPages(services, versions.before),
    loadPages(services, versions.after),
  ]);
  return inSlices(compareTexts({ before, after }), signal);
}

/** Copies the person's notes to the later version, and returns those that have no place there. */
export async function carryNotes(
  services: Services,
  versions: Both<Version>,
  notes: NoteParts[],
  signal: Cancellation,
): Promise<NoteParts[]> {
  if (!versions.before.hasText || !versions.after.hasText) return notes;
  const counterparts = new Counterparts(
    await compareVersions(services, versions, signal),
  );
  const copies = await inSlices(
    mapInSteps(notes, parts => carried(counterparts, parts, versions.after.id)),
    signal,
  );
  await Promise.all(
    copies.flat().map(copy => services.outbox.offer('annotations', copy)),
  );
  return notes.filter((_, index) => copies[index].length === 0);
}
