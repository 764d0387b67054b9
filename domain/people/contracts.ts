import { z } from 'zod';
import { contract } from '../contract';
import {
  emailAddress,
  idList,
  optionalText,
  orBlank,
  recordId,
  requiredText,
  TEXT_LIMITS,
  timeZone,
  wholeNumber,
} from '../fields';
import { t } from '../text';
import { mailedCode, newPassword } from './credentials';
import {
  MAX_COMMITTEE_SEATS,
  MAX_INVITEES,
  MAX_PASTED_CHARACTERS,
  MAX_QUORUM,
} from './limits';
import { readPastedList, type PastedList } from './pastedList';
import { CODE_PURPOSES, ROLES, type Role } from './records';

const name = requiredText(TEXT_LIMITS.name);
const role = z.enum(ROLES, t('validation.required'));
const title = optionalText(TEXT_LIMITS.name).transform(text => text ?? '');
const quorum = orBlank(wholeNumber(1, MAX_QUORUM) as z.ZodType<number, string>);
const person = z.object({ boardId: recordId, userId: recordId });
const invitation = z.object({ invitationId: recordId });
const codeAttempt = z.object({ email: emailAddress, code: mailedCode });

export type CodeAttempt = z.output<typeof codeAttempt>;

const boardDetails = z.object({
  boardId: recordId,
  board: z.object({
    name,
    companyName: name,
    timeZone,
    watermark: z.boolean(),
    quorum,
  }),
});

/** `boardId` is a board that the caller already administers. */
export const createBoard = contract(
  'people.createBoard',
  boardDetails,
).returning<{ boardId: string }>();
export const updateBoard = contract('people.updateBoard', boardDetails);

function problemWith({ people, malformed }: PastedList): string | null {
  if (malformed.length > 0)
    return t('people.errors.malformedAddress', { text: malformed[0] });
  if (people.length > MAX_INVITEES)
    return t('people.errors.tooManyInvitees', { max: MAX_INVITEES });
  return people.length === 0 ? t('people.errors.noAddress') : null;
}

const pastedPeople = requiredText(MAX_PASTED_CHARACTERS).transform(
  (pasted, context) => {
    const list = readPastedList(pasted);
    const problem = problemWith(list);
    if (problem) context.addIssue(problem);
    return list.people;
  },
);

/** Those already on the board come back as places in the list, since results are kept for a week. */
export const invite = contract(
  'people.invite',
  z.object({ boardId: recordId, people: pastedPeople, role, title }),
).returning<{ invited: number; alreadyOnBoard: number[] }>();
export const resendInvitation = contract('people.resendInvitation', invitation);
export const revokeInvitation = contract('people.revokeInvitation', invitation);

export const requestCode = contract(
  'people.requestCode',
  z.object({ email: emailAddress, purpose: z.enum(CODE_PURPOSES) }),
);
export const resetPassword = contract(
  'people.resetPassword',
  codeAttempt.extend({ password: newPassword }),
);

export interface Welcome {
  boardName: string;
  companyName: string;
  role: Role;
  fullName: string | null;
  /** The address has an account, which has now gained the board. Otherwise the code is still unspent. */
  joined: boolean;
}

export const openInvitation = contract(
  'people.openInvitation',
  codeAttempt,
).returning<Welcome>();
export const joinWithPassword = contract(
  'people.joinWithPassword',
  codeAttempt.extend({ fullName: name, password: newPassword }),
);
/** For someone who is signed in. The name is used only if they have no profile yet. */
export const joinBoard = contract(
  'people.joinBoard',
  z.object({ code: mailedCode, fullName: name }),
).returning<{ boardId: string }>();

export const updateMember = contract(
  'people.updateMember',
  person.extend({ role, title, votes: z.boolean() }),
);
export const removeMember = contract('people.removeMember', person);
export const endMemberSignIns = contract('people.endMemberSignIns', person);
export const leaveBoard = contract(
  'people.leaveBoard',
  z.object({ boardId: recordId }),
);

export const saveCommittee = contract(
  'people.saveCommittee',
  z
    .object({
      boardId: recordId,
      committeeId: recordId.nullable(),
      name,
      userIds: idList(MAX_COMMITTEE_SEATS),
      chairUserId: recordId.nullable(),
      quorum,
    })
    .refine(
      ({ userIds, chairUserId }) =>
        !chairUserId || userIds.includes(chairUserId),
      { path: ['chairUserId'], error: t('people.errors.chairWithoutSeat') },
    )
    .refine(committee => (committee.quorum ?? 0) <= committee.userIds.length, {
      path: ['quorum'],
      error: t('people.errors.quorumAboveSeats'),
    }),
).returning<{ committeeId: string }>();
export const deleteCommittee = contract(
  'people.deleteCommittee',
  z.object({ committeeId: recordId }),
);
