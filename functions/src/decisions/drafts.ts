import type { Resolution } from '@domain/decisions/records';
import { newId } from '@domain/ids';
import { refreshPapers } from '../access/papers';
import type { Work } from '../core/Work';
import { dropThread } from '../discussion/dropThread';
import { declarationsOn, dropDeclaration } from './declarations';

type Progress =
  | 'id'
  | 'status'
  | 'versions'
  | 'voterIds'
  | 'quorum'
  | 'number'
  | 'result'
  | 'audience'
  | 'createdAt'
  | 'openedAt'
  | 'closedAt';

export const newDraft = (
  work: Work,
  content: Omit<Resolution, Progress>,
): Resolution => ({
  ...content,
  id: newId(),
  status: 'draft',
  versions: [],
  voterIds: [],
  quorum: 0,
  number: null,
  result: null,
  audience: [],
  createdAt: work.now,
  openedAt: null,
  closedAt: null,
});

export async function deleteDraft(
  work: Work,
  draft: Resolution,
): Promise<void> {
  work.delete('resolutions', draft.id);
  for (const declared of await declarationsOn(work, 'resolutionId', draft.id))
    await dropDeclaration(work, declared);
  await dropThread(work, { subjectType: 'resolution', subjectId: draft.id });
  await refreshPapers(work, draft.documentIds);
}
