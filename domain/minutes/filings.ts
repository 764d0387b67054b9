import { TEXT_LIMITS } from '../fields';
import { meetingTime } from '../meetings/meetingTime';
import type { Board } from '../people/records';
import { shortened } from '../shorten';
import { t } from '../text';
import { formatInstant, type Instant } from '../time';
import { fact, nameIn, note } from './facts';
import { passagesOf, type MinutesSources, type Passage } from './passages';
import type { Block, Printout } from './printout';
import { readersKey, readersOfMeeting } from './readers';
import { CLOSING, type Readers } from './records';

/** One paper that approving files. */
export interface Filing {
  title: string;
  readers: Readers;
  printout: Printout;
}

export interface Approval {
  userId: string;
  at: Instant;
}

/** Room in a paper's title for the words around the meeting's. */
const TITLE_MARGIN = 50;

const headed = ({ heading }: Passage, blocks: Block[]): Block[] => [
  { kind: 'heading', text: heading },
  ...blocks,
];

/** The minutes, then one annex for each distinct set of readers. */
export function filingsOf(
  sources: MinutesSources,
  board: Board,
  approval: Approval,
): Filing[] {
  const { meeting } = sources;
  const zone = meeting.timeZone;
  const passages = passagesOf(sources).filter(
    ({ key, blocks }) => key !== CLOSING || blocks.length > 0,
  );
  const annexes = new Map<
    string,
    { number: number; readers: Readers; blocks: Block[] }
  >();

  const mainBlocks = passages.flatMap(passage => {
    if (!passage.annex) return headed(passage, passage.blocks);
    const key = readersKey(passage.annex);
    const annex = annexes.get(key) ?? {
      number: annexes.size + 1,
      readers: passage.annex,
      blocks: [],
    };
    annexes.set(key, annex);
    annex.blocks.push(...headed(passage, passage.blocks));
    return headed(passage, [
      ...passage.openBlocks,
      note(t('minutes.text.inAnnex', { number: annex.number })),
    ]);
  });

  function filing(kind: string, readers: Readers, blocks: Block[]): Filing {
    const date = formatInstant(meeting.startAt, 'date', zone);
    const place =
      meeting.location ?? (meeting.videoUrl && t('minutes.text.byVideo'));
    return {
      title: t('minutes.paper.title', {
        kind,
        title: shortened(meeting.title, TEXT_LIMITS.title - TITLE_MARGIN),
        date,
      }),
      readers,
      printout: {
        overline: `${board.companyName} · ${board.name}`,
        title: kind,
        subtitle: meeting.title,
        footer: t('minutes.paper.footer', { kind, date }),
        blocks: [
          fact(
            t('minutes.labels.date'),
            formatInstant(meeting.startAt, 'longDate', zone),
          ),
          fact(
            t('minutes.labels.time'),
            meetingTime(meeting, zone, zone).hours,
          ),
          ...(place ? [fact(t('minutes.labels.place'), place)] : []),
          ...blocks,
          { kind: 'heading', text: t('minutes.headings.approval') },
          {
            kind: 'paragraph',
            text: t('minutes.text.approval', {
              name: nameIn(sources, approval.userId),
              date: formatInstant(approval.at, 'longDate', board.timeZone),
            }),
          },
        ],
      },
    };
  }

  return [
    filing(t('minutes.title'), readersOfMeeting(meeting), mainBlocks),
    ...[...annexes.values()].map(({ number, readers, blocks }) =>
      filing(t('minutes.paper.annex', { number }), readers, [
        fact(t('minutes.labels.readers'), t('minutes.text.annexReaders')),
        ...blocks,
      ]),
    ),
  ];
}
