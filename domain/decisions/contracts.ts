import { z } from 'zod';
import { contract } from '../contract';
import {
  day,
  idList,
  orBlank,
  recordId,
  requiredText,
  TEXT_LIMITS,
  wallTime,
} from '../fields';
import { t } from '../text';
import { CHOICES, PRESENCES, THRESHOLDS } from './records';

export const DECISION_LIMITS = {
  text: 20_000,
  papers: 30,
  nature: 1000,
  interests: 200,
  peopleAtOnce: 500,
} as const;

const byPerson = <Value extends z.ZodType>(
  value: Value,
): z.ZodRecord<typeof recordId, Value> =>
  z
    .record(recordId, value)
    .refine(
      entries => Object.keys(entries).length <= DECISION_LIMITS.peopleAtOnce,
      t('validation.tooMany', { max: DECISION_LIMITS.peopleAtOnce }),
    );

const choice = z.enum(CHOICES, t('decisions.errors.choice'));
const oneResolution = z.object({ resolutionId: recordId });

/** People who are left out keep their mark. */
export const takeRollCall = contract(
  'decisions.takeRollCall',
  z.object({
    meetingId: recordId,
    presence: byPerson(z.enum(PRESENCES, t('decisions.errors.presence'))),
  }),
);

/** Without an agenda item it is a written resolution, which alone has a committee and a deadline to choose. */
export const saveResolution = contract(
  'decisions.saveResolution',
  z.object({
    boardId: recordId,
    resolutionId: orBlank(recordId).default(null),
    agendaItemId: orBlank(recordId).default(null),
    committeeId: orBlank(recordId).default(null),
    title: requiredText(TEXT_LIMITS.title),
    text: requiredText(DECISION_LIMITS.text),
    documentIds: idList(DECISION_LIMITS.papers).default([]),
    threshold: z.enum(THRESHOLDS, t('decisions.errors.threshold')).optional(),
    deadline: orBlank(wallTime).default(null),
  }),
).returning<{ resolutionId: string }>();

export const deleteResolution = contract(
  'decisions.deleteResolution',
  oneResolution,
);
export const openVote = contract('decisions.openVote', oneResolution);
export const closeVote = contract('decisions.closeVote', oneResolution);
export const remindVoters = contract('decisions.remindVoters', oneResolution);
export const withdrawResolution = contract(
  'decisions.withdrawResolution',
  oneResolution,
);
export const reissueResolution = contract(
  'decisions.reissueResolution',
  oneResolution,
).returning<{ resolutionId: string }>();

export const castVote = contract(
  'decisions.castVote',
  oneResolution.extend({ choice }),
);

/** Null clears a hand recorded in error. The result names those whose own vote was kept. */
export const recordHands = contract(
  'decisions.recordHands',
  oneResolution.extend({ hands: byPerson(choice.nullable()) }),
).returning<{ keptUserIds: string[] }>();

/** Names an agenda item or a resolution, and someone else only if the caller is an administrator. */
export const declareConflict = contract(
  'decisions.declareConflict',
  z.object({
    subjectType: z.enum(['agendaItem', 'resolution']),
    subjectId: recordId,
    userId: recordId,
    nature: requiredText(DECISION_LIMITS.nature),
    recused: z.boolean().default(true),
  }),
);

export const removeDeclaration = contract(
  'decisions.removeDeclaration',
  z.object({ declarationId: recordId }),
);

export const saveInterest = contract(
  'decisions.saveInterest',
  z
    .object({
      boardId: recordId,
      interestId: orBlank(recordId).default(null),
      organisation: requiredText(TEXT_LIMITS.title),
      nature: requiredText(DECISION_LIMITS.nature),
      since: orBlank(day).default(null),
      until: orBlank(day).default(null),
    })
    .refine(({ since, until }) => !since || !until || since <= until, {
      path: ['until'],
      error: t('decisions.errors.endsBeforeStart'),
    }),
).returning<{ interestId: string }>();

export const deleteInterest = contract(
  'decisions.deleteInterest',
  z.object({ interestId: recordId }),
);

export const exportRegister = contract(
  'decisions.exportRegister',
  z.object({ boardId: recordId, format: z.enum(['pdf', 'csv']) }),
).returning<
  { name: string; mimeType: string } & ({ text: string } | { base64: string })
>();
