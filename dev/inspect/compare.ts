import { compareTexts } from '@domain/compare/comparison';
import { inSlices } from '@domain/compare/slices';
import type { PageText } from '@domain/documents/pageText';
import { t } from '@domain/text';
import { changeListOf, type ChangeList } from './changeList';
import { pagesOfFile } from './text';

async function pagesWithText(path: string): Promise<PageText[]> {
  const pages = await pagesOfFile(path);
  if (pages.some(page => page.text)) return pages;
  throw new Error(`${path}: ${t('compare.noText')}`);
}

export async function compareFiles(
  oldPath: string,
  newPath: string,
): Promise<ChangeList> {
  const before = await pagesWithText(oldPath);
  const after = await pagesWithText(newPath);
  return changeListOf(await inSlices(compareTexts({ before, after })));
}
