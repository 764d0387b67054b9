import { canOpen } from '@domain/access';
import {
  completionsOf,
  peopleNamedIn,
  toStored,
} from '@domain/discussion/mentions';
import type { Discussed } from '@domain/discussion/threads';
import { directoryOf } from './useCard';
import type { Colleague } from './useDirectory';
import { useList } from './useLive';
import { useMembership } from './useSession';

const MAX_COMPLETIONS = 12;

export interface Mentions {
  loading: boolean;
  /** Offers only colleagues who can open the subject. */
  completions: { person: Colleague; completed: string }[];
  /** Those whom the text names although they cannot open the subject. */
  outsiders: Colleague[];
  /** Throws a `Refusal` for a text beyond the limits. */
  stored(): string;
}

/** The directory is loaded only once the text has an @. Of two namesakes, the one picked last is meant. */
export function useMentions(
  typed: string,
  subject: Discussed,
  pickedIds: string[],
): Mentions {
  const { boardId, userId } = useMembership();
  const cards = useList(typed.includes('@') ? directoryOf(boardId) : null);
  const rank = (card: Colleague): number =>
    2 * pickedIds.lastIndexOf(card.userId) + Number(canOpen(card, subject));
  const people = (cards.data ?? [])
    .filter((card): card is Colleague => card.fullName !== null)
    .sort((a, b) => rank(b) - rank(a) || a.fullName.localeCompare(b.fullName));
  return {
    loading: cards.status === 'loading',
    completions: completionsOf(typed, people)
      .filter(
        ({ person }) => person.userId !== userId && canOpen(person, subject),
      )
      .slice(0, MAX_COMPLETIONS),
    outsiders: peopleNamedIn(typed, people).filter(
      person => !canOpen(person, subject),
    ),
    stored: () => toStored(typed, people),
  };
}
