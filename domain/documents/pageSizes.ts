import type { PageSize } from './pageText';
import type { Version } from './records';

type Run = [pages: number, width: number, height: number];

/** Runs of equal pages, so that a version record stays small. */
export function encodePageSizes(pages: PageSize[]): string {
  const runs: Run[] = [];
  for (const page of pages) {
    const [width, height] = [page.width, page.height].map(
      side => Math.round(side * 10) / 10,
    );
    const last = runs.at(-1);
    if (last?.[1] === width && last[2] === height) last[0] += 1;
    else runs.push([1, width, height]);
  }
  return JSON.stringify(runs);
}

export function pageSizesOf(version: Pick<Version, 'pageSizes'>): PageSize[] {
  return (JSON.parse(version.pageSizes) as Run[]).flatMap(
    ([pages, width, height]) => Array<PageSize>(pages).fill({ width, height }),
  );
}
