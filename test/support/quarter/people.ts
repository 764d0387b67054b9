import { codeMailedTo, newAddress } from '../people';
import { PORTRAIT } from '../pictures';
import type { Quarter } from '../quarter';
import { database, newPerson } from '../world';

const invite = ({ boardId, byAdmin }: Quarter, email: string) =>
  codeMailedTo(email, () =>
    byAdmin('people.invite', {
      boardId,
      people: email,
      role: 'member',
      title: 'Director',
    }),
  );

async function idOf(collection: 'users' | 'invitations', email: string) {
  const [{ id }] = await database.list(collection, {
    where: [['email', '==', email]],
  });
  return id;
}

async function organise(quarter: Quarter) {
  const { boardId, auditId, member, auditor, by, byAdmin, unique } = quarter;
  const { name, companyName, timeZone, watermark } = await database.require(
    'boards',
    boardId,
  );
  await byAdmin('people.updateBoard', {
    boardId,
    board: { name, companyName, timeZone, watermark },
  });
  const seats = { boardId, name: unique('Nominations'), quorum: '1' };
  const committee = await byAdmin('people.saveCommittee', {
    ...seats,
    committeeId: null,
    userIds: [member.id],
    chairUserId: null,
  });
  await byAdmin('people.saveCommittee', {
    ...seats,
    ...committee,
    userIds: [member.id, auditor.id],
    chairUserId: member.id,
  });
  await byAdmin('people.deleteCommittee', committee);

  const news = { boardId, title: 'Away day', text: 'Bring boots.' };
  const misdirected = await byAdmin('account.postAnnouncement', {
    ...news,
    committeeId: auditId,
  });
  await byAdmin('account.deleteAnnouncement', misdirected);
  await byAdmin('account.postAnnouncement', news);
  await by(member, 'account.markAllRead', { boardId });
}

async function strangerIsUninvited(quarter: Quarter) {
  const email = newAddress();
  await invite(quarter, email);
  const invitationId = await idOf('invitations', email);
  await quarter.byAdmin('people.resendInvitation', { invitationId });
  await quarter.byAdmin('people.revokeInvitation', { invitationId });
}

async function newcomerIsRemoved(quarter: Quarter) {
  const { boardId, by, byAdmin } = quarter;
  const email = newAddress();
  const code = await invite(quarter, email);
  await by(null, 'people.openInvitation', { email, code });
  await by(null, 'people.joinWithPassword', {
    email,
    code,
    fullName: 'Nia Newcomer',
    password: 'a first password',
  });
  await by(null, 'people.resetPassword', {
    email,
    code: await codeMailedTo(email, () =>
      by(null, 'people.requestCode', { email, purpose: 'reset' }),
    ),
    password: 'a second password',
  });
  const newcomer = { boardId, userId: await idOf('users', email) };
  await byAdmin('people.endMemberSignIns', newcomer);
  await byAdmin('people.removeMember', newcomer);
}

async function visitorLeaves(quarter: Quarter) {
  const visitor = await newPerson('Vic Visitor');
  const { email } = visitor;
  const code = await invite(quarter, email);
  await quarter.by(null, 'people.openInvitation', { email, code });
  await quarter.by(visitor, 'people.leaveBoard', { boardId: quarter.boardId });
}

async function deputyLeaves(quarter: Quarter) {
  const { boardId, by, byAdmin } = quarter;
  const deputy = await newPerson('Dee Deputy');
  await by(deputy, 'people.joinBoard', {
    code: await invite(quarter, deputy.email),
    fullName: deputy.fullName,
  });
  await byAdmin('people.updateMember', {
    boardId,
    userId: deputy.id,
    role: 'admin',
    title: 'Deputy Secretary',
    votes: false,
  });
  await by(deputy, 'people.createBoard', {
    boardId,
    board: {
      name: 'Pension Trustees',
      companyName: 'Alder Pensions',
      timeZone: 'Europe/London',
      watermark: true,
      quorum: '3',
    },
  });
  const key = await by(deputy, 'account.startPhotoUpload', {});
  await deputy.files.put(key, new Blob([PORTRAIT]));
  await by(deputy, 'account.setPhoto', { key });
  await by(deputy, 'account.endOtherSignIns', {});
  await by(deputy, 'people.leaveBoard', { boardId });
}

export async function changePeople(quarter: Quarter) {
  await organise(quarter);
  await strangerIsUninvited(quarter);
  await newcomerIsRemoved(quarter);
  await visitorLeaves(quarter);
  await deputyLeaves(quarter);
}
