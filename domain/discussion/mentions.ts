import { fold, matchesSearch } from '../fold';
import { Refusal } from '../Refusal';
import { t } from '../text';

/** As typed. The rules allow 5,000, which leaves room for the mentions' ids. */
export const MAX_COMMENT_LENGTH = 4000;
export const MAX_MENTIONS = 25;

/**
 * A stored mention is a user id between two object replacement characters, so
 * that it follows a change of name and an erased person's name is in no comment.
 */
const EDGE = '\ufffc';
const STORED_MENTION = /\ufffc([A-Za-z0-9][\w-]{0,127})\ufffc/;
const LETTER = /[\p{L}\p{N}]/u;

export interface Mentionable {
  userId: string;
  fullName: string;
}

export type CommentPart = { text: string } | { userId: string };

export const mentionOf = (userId: string): string => EDGE + userId + EDGE;

export function partsOf(stored: string): CommentPart[] {
  return stored
    .split(STORED_MENTION)
    .map((piece, index) =>
      index % 2 === 1 ? { userId: piece } : { text: piece },
    );
}

export function mentionedIn(stored: string): string[] {
  const userIds = partsOf(stored).flatMap(part =>
    'userId' in part ? [part.userId] : [],
  );
  return [...new Set(userIds)].slice(0, MAX_MENTIONS);
}

export function toTyped(
  stored: string,
  nameOf: (userId: string) => string,
): string {
  return partsOf(stored)
    .map(part => ('userId' in part ? `@${nameOf(part.userId)}` : part.text))
    .join('');
}

/** Each @ that starts a word, last first, with whoever's whole name follows it. */
function signsIn<Person extends Mentionable>(
  typed: string,
  people: Person[],
): { nameAt: number; person?: Person }[] {
  return [...typed.matchAll(/@/g)]
    .filter(({ index }) => !LETTER.test(typed.charAt(index - 1)))
    .reverse()
    .map(({ index }) => {
      const rest = typed.slice(index + 1);
      const [person] = people
        .filter(
          ({ fullName }) =>
            fold(rest.slice(0, fullName.length)) === fold(fullName) &&
            !LETTER.test(rest.charAt(fullName.length)),
        )
        .sort((a, b) => b.fullName.length - a.fullName.length);
      return { nameAt: index + 1, person };
    });
}

export function peopleNamedIn<Person extends Mentionable>(
  typed: string,
  people: Person[],
): Person[] {
  const signs = signsIn(typed, people);
  return people.filter(one => signs.some(({ person }) => person === one));
}

/** Turns each "@Full Name" into a mention. Of two namesakes, it takes the earlier in `people`. */
export function toStored(typed: string, people: Mentionable[]): string {
  let text = typed.replaceAll(EDGE, '').trim();
  if (text.length > MAX_COMMENT_LENGTH)
    throw new Refusal(t('validation.tooLong', { max: MAX_COMMENT_LENGTH }));
  let count = 0;
  for (const { nameAt, person } of signsIn(text, people)) {
    if (!person) continue;
    if (++count > MAX_MENTIONS)
      throw new Refusal(t('discussion.tooManyMentions', { max: MAX_MENTIONS }));
    text =
      text.slice(0, nameAt - 1) +
      mentionOf(person.userId) +
      text.slice(nameAt + person.fullName.length);
  }
  return text;
}

/** Who may be meant by the last unfinished mention, each with the text once it names them. */
export function completionsOf<Person extends Mentionable>(
  typed: string,
  people: Person[],
): { person: Person; completed: string }[] {
  const unfinished = signsIn(typed, people).find(({ person }) => !person);
  if (!unfinished) return [];
  const before = typed.slice(0, unfinished.nameAt);
  const rest = typed.slice(unfinished.nameAt);
  const [word] = rest.split(/\s/);
  if (word === '' && rest !== '') return [];
  return people
    .filter(({ fullName }) => matchesSearch(fullName, word))
    .map(person => {
      const isAllName = fold(person.fullName).startsWith(fold(rest));
      const after = isAllName ? '' : rest.slice(word.length);
      return { person, completed: before + person.fullName + (after || ' ') };
    });
}
