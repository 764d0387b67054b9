import { eventually } from '../support/stack';
import { signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { postAnnouncement } from '@domain/discussion/contracts';
import { restorePaper, withdrawPaper } from '@domain/documents/contracts';
import { newId } from '@domain/ids';
import { newAnnotation } from '@domain/reader/annotations';
import { publishPaper } from '../support/documents';
import { headlessApp } from '../support/headlessApp';
import { database, newBoard } from '../support/world';

let board, paper, version, app;
beforeAll(async () => {
  board = await newBoard();
  ({ paper, version } = await publishPaper(board, { title: 'Budget' }));
});
afterEach(() => app.close());

describe('after a lost reply', () => {
  async function loseReplyTo(contract, input) {
    app = await headlessApp(board.admin);
    const send = fetch;
    const spy = jest
      .spyOn(global, 'fetch')
      .mockImplementation(async (...request) => {
        await send(...request);
        throw new TypeError('Network request failed');
      });
    await expect(
      app.call(contract, input).finally(() => spy.mockRestore()),
    ).rejects.toThrow('The server did not answer. Nothing is lost; try again.');
  }

  test('trying again makes the change once, and asking afresh makes another', async () => {
    const { boardId } = board;
    const news = { boardId, title: 'Away day', text: 'Bring boots.' };
    const posted = () =>
      database.list('announcements', { where: [['boardId', '==', boardId]] });
    await loseReplyTo(postAnnouncement, news);
    const [{ id }] = await posted();
    expect(await app.call(postAnnouncement, news)).toEqual({
      announcementId: id,
    });
    await app.call(postAnnouncement, news);
    expect(await posted()).toHaveLength(2);
  });

  test('a change that was undone meanwhile is made again', async () => {
    const target = { documentId: paper.id };
    await loseReplyTo(withdrawPaper, target);
    await app.call(restorePaper, target);
    await app.call(withdrawPaper, target);
    expect(await database.get('documents', paper.id)).toMatchObject({
      withdrawn: true,
    });
  });
});

describe('unsent work leaves the device', () => {
  const unsent = () => Object.keys(app.disk.outbox);
  beforeEach(async () => {
    app = await headlessApp(board.member);
    app.setOnline(false);
    await app.outbox.put(
      'annotations',
      newAnnotation(
        version,
        board.member.id,
        1,
        { kind: 'note', x: 0, y: 0 },
        { id: newId() },
      ),
    );
  });

  test('when its owner signs out', async () => {
    await app.session.signOut();
    await eventually(() => expect(unsent()).toEqual([]));
  });

  test('not when Firebase ends the sign-in, but when someone else then signs in', async () => {
    const { auth } = app.platform.firebase;
    await signOut(auth);
    await eventually(() =>
      expect(app.store.getState().session.userId).toBeNull(),
    );
    await expect(
      signInWithEmailAndPassword(auth, board.leader.email, 'mistyped'),
    ).rejects.toThrow();
    expect(unsent()).not.toEqual([]);

    await signInWithEmailAndPassword(
      auth,
      board.leader.email,
      board.leader.password,
    );
    await eventually(() => expect(unsent()).toEqual([]));
    expect(app.outbox.entries()).toEqual([]);
  });
});
