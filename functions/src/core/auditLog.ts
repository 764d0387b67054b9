import { subjectOf } from '@domain/contract';
import { newId } from '@domain/ids';
import type { AuditEntry } from '@domain/serverRecords';
import type { Work } from './Work';

/** What was touched, and whom that concerns. Never a person's name. */
export type AuditNote = string | { title?: string; aboutUserId: string };

export function logAction(
  work: Work,
  deed: Pick<AuditEntry, 'boardId' | 'actorId' | 'action'>,
  note: AuditNote,
): void {
  work.set('auditLog', {
    ...deed,
    id: newId(),
    subject: subjectOf(deed.action),
    at: work.now,
    ...(typeof note === 'string'
      ? { title: note, aboutUserId: null }
      : { title: note.title ?? '', aboutUserId: note.aboutUserId }),
  });
}
