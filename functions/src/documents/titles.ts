import type { Paper } from '@domain/documents/records';
import { titleKey } from '@domain/documents/titles';
import { TEXT_LIMITS } from '@domain/fields';
import { cutTo } from '@domain/shorten';
import type { Work } from '../core/Work';

export async function paperTitled(
  work: Work,
  boardId: string,
  title: string,
): Promise<Paper | null> {
  const [paper = null] = await work.list('documents', {
    where: [
      ['boardId', '==', boardId],
      ['titleKey', '==', titleKey(title)],
    ],
  });
  return paper;
}

/** For a paper that must never become a version of another: "Minutes", then "Minutes (2)". */
export async function unusedTitle(
  work: Work,
  boardId: string,
  wanted: string,
): Promise<string> {
  for (let copy = 1; ; copy++) {
    const suffix = copy === 1 ? '' : ` (${copy})`;
    const title = cutTo(wanted, TEXT_LIMITS.title - suffix.length) + suffix;
    if (!(await paperTitled(work, boardId, title))) return title;
  }
}
