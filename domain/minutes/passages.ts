import type { AgendaItem, Meeting } from '../meetings/records';
import { t } from '../text';
import {
  actionBlocks,
  attendanceBlocks,
  decisionBlocks,
  introductionBlocks,
  type Proceedings,
} from './facts';
import type { Block } from './printout';
import { readersKey, readersOfMeeting } from './readers';
import { CLOSING, OPENING, type MinutesPart, type Readers } from './records';

export interface MinutesSources extends Proceedings {
  meeting: Meeting;
  agenda: AgendaItem[];
  /** Those that the reader may see. */
  parts: MinutesPart[];
}

/** One headed stretch of the minutes. */
export interface Passage {
  key: string;
  heading: string;
  part: MinutesPart | undefined;
  blocks: Block[];
  /** The blocks without the secretary's text and the actions: what anyone at the meeting can look up. */
  openBlocks: Block[];
  /** Set when fewer people may read it than may read the minutes. */
  annex: Readers | null;
}

export function passagesOf(sources: MinutesSources): Passage[] {
  const { meeting, agenda, parts } = sources;
  const everyone = readersKey(readersOfMeeting(meeting));

  function passage(
    key: string,
    heading: string,
    before: Block[] = [],
    after: Block[] = [],
  ): Passage {
    const part = parts.find(stored => stored.key === key);
    const text: Block[] = part?.text
      ? [{ kind: 'paragraph', text: part.text }]
      : [];
    return {
      key,
      heading,
      part,
      blocks: [
        ...before,
        ...text,
        ...after,
        ...actionBlocks(sources, part?.actions ?? []),
      ],
      openBlocks: [...before, ...after],
      annex:
        part?.readers && readersKey(part.readers) !== everyone
          ? part.readers
          : null,
    };
  }

  const onAgenda = [OPENING, CLOSING, ...agenda.map(({ id }) => id)];
  return [
    passage(OPENING, t('minutes.headings.opening'), attendanceBlocks(sources)),
    ...agenda.map(item =>
      passage(
        item.id,
        t('minutes.headings.item', {
          position: item.position,
          title: item.title,
        }),
        introductionBlocks(sources, item),
        decisionBlocks(sources, item),
      ),
    ),
    ...parts
      .filter(({ key }) => !onAgenda.includes(key))
      .map(({ key, title }) =>
        passage(key, t('minutes.headings.offAgenda', { title })),
      )
      .filter(({ blocks }) => blocks.length > 0),
    passage(CLOSING, t('minutes.headings.closing')),
  ];
}
