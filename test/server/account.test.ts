import { setTimeout as sleep } from 'node:timers/promises';
import {
  endOtherSignIns,
  markAllRead,
  setPhoto,
} from '@domain/account/contracts';
import { MAX_PHOTO_BYTES } from '@domain/account/photo';
import { photoKeyOfCard } from '@domain/fileKeys';
import { membershipId } from '@domain/ids';
import { fileStore } from '../../functions/src/core/files';
import {
  addPhoto,
  announce,
  noticesOf,
  uploadPhoto,
  writeAs,
} from '../support/account';
import { waitForMail } from '../support/inbox';
import { PORTRAIT } from '../support/pictures';
import { eventually } from '../support/stack';
import { callWith, database, newBoard, transact } from '../support/world';

let board;
beforeAll(async () => {
  board = await newBoard();
});
const cardIdOf = person => membershipId(board.boardId, person.id);

test('a profile edit reaches the directory, and hidden contact details leave it', async () => {
  const { member } = board;
  const cardShows = fields =>
    eventually(async () =>
      expect(await database.get('directory', cardIdOf(member))).toMatchObject(
        fields,
      ),
    );
  const edit = { fullName: 'Max Renamed', phone: '+44 20 7946 0001' };

  await writeAs(member, `users/${member.id}`, {
    ...edit,
    contactVisible: true,
  });
  await cardShows({ ...edit, email: member.email });
  await writeAs(member, `users/${member.id}`, { contactVisible: false });
  await cardShows({ email: null, phone: null });
});

test('colleagues get a photo, and one that is replaced or removed leaves the host', async () => {
  const { member, leader } = board;
  const download = () => leader.files.get(photoKeyOfCard(cardIdOf(member)));
  const keys = [await addPhoto(member), await addPhoto(member)];
  expect(Buffer.from(await (await download()).arrayBuffer())).toEqual(PORTRAIT);

  await member.call(setPhoto, { key: null });
  await expect(download()).rejects.toMatchObject({ reason: 'missing' });
  for (const key of keys)
    await eventually(async () =>
      expect(await fileStore().list(key)).toEqual([]),
    );
});

test('a photo must be a small picture that the person uploaded as one', async () => {
  const { admin, member, boardId } = board;
  const notFound = { code: 'not-found' };
  await expect(
    uploadPhoto(admin, Buffer.alloc(MAX_PHOTO_BYTES + 1)),
  ).rejects.toMatchObject({ reason: 'tooLarge' });
  await expect(
    admin.call(setPhoto, {
      key: await uploadPhoto(admin, Buffer.from('<svg/>')),
    }),
  ).rejects.toThrow('Choose a JPEG or PNG');

  const key = await uploadPhoto(admin);
  await expect(member.call(setPhoto, { key })).rejects.toMatchObject(notFound);
  await transact(async work =>
    work.set('uploads', { ...(await work.require('uploads', key)), boardId }),
  );
  await expect(admin.call(setPhoto, { key })).rejects.toMatchObject(notFound);
});

test('a muted topic raises no badge and sends no mail', async () => {
  const { auditor, leader, boardId } = board;
  const unreadOf = async person =>
    (await noticesOf(person))
      .filter(({ read }) => !read)
      .map(({ title }) => title)
      .sort();
  const mute = topics =>
    writeAs(auditor, `settings/${auditor.id}`, {
      mutedMail: topics,
      mutedAlerts: topics,
    });

  await mute(['board']);
  await announce(board, { title: 'First' });
  await mute(['meetings']);
  await announce(board, { title: 'Second' });
  await waitForMail(leader.email, 2);
  expect((await waitForMail(auditor.email)).map(mail => mail.subject)).toEqual([
    'Second',
  ]);
  expect(await noticesOf(auditor)).toHaveLength(2);
  expect(await unreadOf(auditor)).toEqual(['Second']);

  await auditor.call(markAllRead, { boardId });
  expect(await unreadOf(auditor)).toEqual([]);
  expect(await unreadOf(leader)).toEqual(['First', 'Second']);
});

test('ending other sign-ins refuses a lost phone’s valid token, and keeps this one', async () => {
  const { member, boardId } = await newBoard();
  const kept = await member.token();
  // Sign-ins are told apart by the second in which they were made.
  await sleep(1000 - (Date.now() % 1000));
  await member.signInAgain();
  expect(await member.statusOf(`boards/${boardId}`)).toBe(200);

  await callWith(kept, endOtherSignIns, {});
  expect(await member.statusOf(`boards/${boardId}`)).toBe(403);
  expect(await member.statusOf(`users/${member.id}`)).toBe(403);
  await expect(member.call(endOtherSignIns, {})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  await expect(callWith(kept, markAllRead, { boardId })).resolves.toBeNull();
});
