import type { Box } from '@domain/documents/pageText';
import type { Version } from '@domain/documents/records';
import { newAnnotation } from '@domain/reader/annotations';
import type { Annotation, Geometry } from '@domain/reader/records';
import { HOUR, MINUTE } from '@domain/time';
import { database } from '../../functions/src/core/Reader';
import { transact } from '../../functions/src/core/Work';
import {
  highlightOfPhrase,
  storedPages,
  storeReading,
} from '../fixtures/reader';
import { titled, TITLES, type PersonId } from './cast';

const ALL = Infinity;

interface SampleReading {
  title: string;
  version: number;
  pagesRead: Partial<Record<PersonId, number>>;
  notes: [
    author: PersonId,
    kind: Geometry['kind'],
    phrase: string,
    details?: Partial<Annotation>,
  ][];
}

const READING: SampleReading[] = [
  {
    title: TITLES.chiefExecutiveReport,
    version: 1,
    pagesRead: {
      alasdair: ALL,
      priya: ALL,
      hugh: ALL,
      wei: ALL,
      tomas: ALL,
      ines: 2,
      marcus: 1,
      eleanor: 1,
    },
    notes: [
      [
        'marcus',
        'highlight',
        'We now expect operating profit of £38.7m for the year.',
      ],
      ['marcus', 'ink', '41', { color: 'red' }],
      [
        'marcus',
        'note',
        'That success is straining',
        {
          text: 'Ask Hugh which two customers, and whether either contract ends next year.',
        },
      ],
      [
        'priya',
        'highlight',
        'Eleven ships waited more than four hours',
        {
          color: 'blue',
          shared: true,
          text: 'The strongest argument for North Quay. Could we see this figure every quarter?',
        },
      ],
      [
        'alasdair',
        'note',
        'There was one serious near miss.',
        {
          shared: true,
          text: 'I will take this first. Please read the paragraph before we meet.',
        },
      ],
      [
        'eleanor',
        'highlight',
        'three weeks early.',
        {
          color: 'green',
          text: 'Minute the Board’s thanks to the Skerry Basin team.',
        },
      ],
    ],
  },
  {
    title: TITLES.budget,
    version: 1,
    pagesRead: { marcus: ALL, wei: ALL, priya: ALL },
    notes: [
      [
        'marcus',
        'highlight',
        'borrowing stays within the limit that the Board set last year.',
        { text: 'How much headroom is left?' },
      ],
      [
        'marcus',
        'highlight',
        'The recovery plan agreed with the trustees requires £2.4m a year',
        { color: 'green' },
      ],
      [
        'marcus',
        'note',
        'Four fifths of budgeted revenue',
        { text: 'Good to see less reliance on the top ten.' },
      ],
    ],
  },
  {
    title: TITLES.budget,
    version: 2,
    pagesRead: { alasdair: ALL, priya: ALL, hugh: ALL, tomas: ALL, ines: 4 },
    notes: [
      [
        'priya',
        'highlight',
        'an increase of 6.2%',
        {
          shared: true,
          text: 'Audit has been through the volume assumptions, and is content.',
        },
      ],
    ],
  },
  {
    title: TITLES.quayCase,
    version: 1,
    pagesRead: { alasdair: ALL, priya: 3, hugh: ALL },
    notes: [],
  },
  {
    title: TITLES.grantsReport,
    version: 1,
    pagesRead: { calvin: ALL, miriam: ALL, sunita: ALL, eleanor: 1, kwame: 1 },
    notes: [],
  },
];

/** A loop as a hand draws it, overshooting where it began. */
function loopAround({ x, y, width, height }: Box): Geometry {
  const points = Array.from({ length: 30 }, (_, step) => {
    const [angle, swell] = [step * 0.24 - 2, 1 + step * 0.006];
    return [
      x + width / 2 + Math.cos(angle) * (width / 2 + 0.018) * swell,
      y + height / 2 + Math.sin(angle) * height * 0.8 * swell,
    ];
  });
  return { kind: 'ink', strokes: [{ points: points.flat(), width: 0.004 }] };
}

async function annotationsOn(
  version: Version,
  notes: SampleReading['notes'],
): Promise<Annotation[]> {
  const pages = await storedPages(version);
  return notes.map(([author, kind, phrase, details]) => {
    const { page, geometry, quote } = highlightOfPhrase(pages, phrase);
    const [box] = geometry.boxes;
    const shapes: Record<Geometry['kind'], Geometry> = {
      highlight: geometry,
      note: { kind: 'note', x: 0.945, y: box.y },
      ink: loopAround(box),
    };
    return newAnnotation(version, author, page, shapes[kind], {
      quote: kind === 'highlight' ? quote : null,
      updatedAt: Date.now() - HOUR,
      ...details,
    });
  });
}

export async function sampleReader(): Promise<void> {
  const prepared = await Promise.all(
    READING.map(async ({ title, version: number, notes, pagesRead }) => {
      const [version] = await database.list('versions', {
        where: [
          ['documentId', '==', (await titled('documents', title)).id],
          ['version', '==', number],
        ],
      });
      return {
        version,
        pagesRead,
        annotations: await annotationsOn(version, notes),
      };
    }),
  );
  await transact(work => {
    let openedAt = work.now - 20 * HOUR;
    for (const { version, pagesRead, annotations } of prepared) {
      annotations.forEach(annotation => work.set('annotations', annotation));
      for (const [userId, pages] of Object.entries(pagesRead))
        storeReading(work, userId, version, pages, (openedAt += 47 * MINUTE));
    }
  });
}
