import { canOpen, type Viewer } from '../access';
import type { Paper, Version } from '../documents/records';
import type { Meeting } from '../meetings/records';
import { totalOf } from './book';
import { readingOf, type Reading } from './reading';
import type { ViewEvent } from './records';

export const PREPARED_FROM_PERCENT = 80;
export const STANDINGS = ['prepared', 'started', 'notStarted'] as const;

/** Where one person stands with one version. */
export interface Engagement {
  reading: Reading | null;
  /** They have not opened this version, but did open one before it. */
  readEarlier: boolean;
}

function engagementOf(
  own: ViewEvent[],
  version: Pick<Version, 'id' | 'pageCount'>,
  isEarlier: (versionId: string) => boolean,
): Engagement {
  const reading = readingOf(own, version);
  return {
    reading,
    readEarlier: !reading && own.some(event => isEarlier(event.versionId)),
  };
}

const eventsBy = (events: ViewEvent[], { userId }: Viewer): ViewEvent[] =>
  events.filter(event => event.userId === userId);

const rankOf = ({ reading, readEarlier }: Engagement): number =>
  reading?.percent ?? (readEarlier ? -1 : -2);

/** Everyone who may open the paper or has done so, the best read first. */
export function readersOf<Person extends Viewer>(
  version: Version,
  {
    people,
    paper,
    versions,
    events,
  }: {
    people: Person[];
    paper: Paper;
    versions: Version[];
    events: ViewEvent[];
  },
): (Engagement & { id: string; person: Person })[] {
  const isEarlier = (versionId: string): boolean =>
    versions.some(
      other => other.id === versionId && other.version < version.version,
    );
  return people
    .map(person => ({
      id: person.userId,
      person,
      ...engagementOf(eventsBy(events, person), version, isEarlier),
    }))
    .filter(({ person, reading }) => reading || canOpen(person, paper))
    .sort((a, b) => rankOf(b) - rankOf(a));
}

export interface Preparation<Person> {
  id: string;
  person: Person;
  /** Only those that the person may open. */
  papers: (Engagement & { paper: Paper })[];
  percent: number;
  standing: (typeof STANDINGS)[number];
}

function preparationOf<Person extends Viewer>(
  person: Person,
  book: Paper[],
  events: ViewEvent[][],
): Preparation<Person> {
  const papers = book.flatMap((paper, index) => {
    const current = { id: paper.currentVersionId, pageCount: paper.pageCount };
    return canOpen(person, paper)
      ? [
          {
            paper,
            ...engagementOf(
              eventsBy(events[index], person),
              current,
              () => true,
            ),
          },
        ]
      : [];
  });
  const { percent } = totalOf(
    papers.map(({ paper, reading }) => ({
      pagesRead: reading?.pages.length ?? 0,
      pageCount: paper.pageCount,
    })),
  );
  const prepared =
    percent >= PREPARED_FROM_PERCENT && papers.every(({ reading }) => reading);
  const started = papers.some(
    ({ reading, readEarlier }) => reading || readEarlier,
  );
  return {
    id: person.userId,
    person,
    papers,
    percent,
    standing: prepared ? 'prepared' : started ? 'started' : 'notStarted',
  };
}

/** A meeting's attendees who have papers to read, less the staff who publish them. `events` follows `papers`. */
export function preparationFor<Person extends Viewer & { votes: boolean }>(
  meeting: Pick<Meeting, 'attendeeIds'>,
  {
    people,
    papers,
    events,
  }: { people: Person[]; papers: Paper[]; events: ViewEvent[][] },
): Preparation<Person>[] {
  return people
    .filter(
      ({ userId, role, votes }) =>
        meeting.attendeeIds.includes(userId) && (role !== 'admin' || votes),
    )
    .map(person => preparationOf(person, papers, events))
    .filter(preparation => preparation.papers.length > 0)
    .sort(
      (a, b) =>
        STANDINGS.indexOf(a.standing) - STANDINGS.indexOf(b.standing) ||
        b.percent - a.percent,
    );
}

export const canRemindFor = ({ status }: Pick<Meeting, 'status'>): boolean =>
  status === 'scheduled' || status === 'in_progress';
