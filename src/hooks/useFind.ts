import { useMemo } from 'react';
import {
  findHits,
  patternFor,
  searchablePages,
  type Hit,
} from '@domain/compare/search/find';
import { pointsOf } from '@domain/compare/search/snippet';
import { inSlices } from '@domain/compare/slices';
import { highlightBetween } from '@domain/compare/text/highlightBetween';
import { wordsOf, type Box } from '@domain/documents/pageText';
import type { Version } from '@domain/documents/records';
import { loadPages } from '@services/paperText.service';
import type { Live } from '@typings/live';
import { allLive, mapLive } from '@utils/live';
import { useDeviceWork } from './useDeviceWork';
import { useServices } from './useServices';

export interface Found {
  /** Null while too little is typed. */
  hits: Hit[] | null;
  pagesWithoutText: number;
  boxesOf(hit: Hit): Box[];
}

/** Finds a word or phrase in one version. */
export function useFind(version: Version, typed: string): Live<Found> {
  const services = useServices();
  const text = useDeviceWork(['findable', version.id], async signal => {
    const pages = version.hasText ? await loadPages(services, version) : [];
    return {
      pages,
      folded: await inSlices(
        searchablePages(pages.map(page => page.text)),
        signal,
      ),
    };
  });
  const pattern = patternFor(typed);
  const hits = useDeviceWork(
    ['find', version.id, pattern?.source],
    text.data
      ? async signal =>
          pattern && inSlices(findHits(text.data.folded, pattern), signal)
      : null,
  );

  return useMemo(() => {
    const found = mapLive(allLive({ text, hits }), parts => {
      const { pages, folded } = parts.text;
      return {
        hits: parts.hits,
        pagesWithoutText: pages.filter(page => !page.text).length,
        boxesOf(hit: Hit): Box[] {
          const page = pages[hit.page - 1];
          const [from, to] = pointsOf(folded[hit.page - 1], wordsOf(page), hit);
          return highlightBetween(page, from, to).geometry.boxes;
        },
      };
    });
    return { ...found, retry: text.retry };
  }, [text, hits]);
}
