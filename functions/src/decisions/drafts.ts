import type { Resolution } from '@domain/decisions/records';
import { newId } from '@domain/ids';
import { refreshPapers } from '../access/papers';
import type { Work } from '../core/Work';
import { declarationsOn } from './business';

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
  for (const { id } of await declarationsOn(work, 'resolutionId', draft.id))
    work.delete('declarations', id);
  await refreshPapers(work, draft.documentIds);
}
