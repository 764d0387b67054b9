import { eventually, tickSweep, whileDown } from '../support/stack';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { mentionOf } from '@domain/discussion/mentions';
import { newId } from '@domain/ids';
import { DAY, MINUTE } from '@domain/time';
import { HOST, urlAt } from '../../dev/addresses';
import { plainPdf } from '../../dev/fixtures/pdf';
import * as functions from '../../functions/src';
import { eraseAccountJob } from '../../functions/src/account/erasure';
import { auth } from '../../functions/src/core/firebase';
import { runJobs } from '../../functions/src/core/jobs';
import { mailJob } from '../../functions/src/core/mail';
import { Work } from '../../functions/src/core/Work';
import { publishUploadAction } from '../../functions/src/documents/publishUpload';
import { startUploadAction } from '../../functions/src/documents/startUpload';
import { addComment, noticesOf } from '../support/account';
import { daysFromToday, newActionItem } from '../support/actionItems';
import { openResolution, passDeadline } from '../support/decisions';
import { publishPaper } from '../support/documents';
import { mailTo } from '../support/inbox';
import { ageMeeting, scheduleMeeting } from '../support/meetings';
import { database, newBoard, transact } from '../support/world';

const settings = { ...process.env };
afterEach(() => Object.assign(process.env, settings));

const change = (name, id, fields) =>
  transact(async work =>
    work.set(name, { ...(await work.require(name, id)), ...fields }),
  );
const onBoard = (name, { boardId }) =>
  database.list(name, { where: [['boardId', '==', boardId]] });
const requestDeletion = ({ id }) =>
  transact(work =>
    work.set('deletionRequests', {
      id,
      userId: id,
      requestedAt: work.now,
      status: 'received',
    }),
  );
const expectErased = async ({ id }) =>
  expect(await database.get('deletionRequests', id)).toMatchObject({
    status: 'done',
  });

/** It counts as tried once, so no trigger starts it. */
async function mailLeftByADeadFunction(dueAt = 0) {
  const to = `${newId()}@example.test`;
  const payloadJson = JSON.stringify({ to, subject: 'Papers', text: 'Ready' });
  const { id } = await transact(work =>
    work.set('jobs', {
      id: newId(),
      kind: 'mail',
      payloadJson,
      userIds: [],
      attempts: 1,
      dueAt,
    }),
  );
  return { id, to };
}

/** The subjects of a person's mail, once none is waiting to be sent. */
const allMailTo = ({ id, email }) =>
  eventually(async () => {
    await tickSweep();
    expect(
      await database.list('jobs', {
        where: [['userIds', 'array-contains', id]],
      }),
    ).toEqual([]);
    return (await mailTo(email)).map(({ subject }) => subject);
  });

async function sentFile({ admin, boardId }) {
  const { uploadId } = await startUploadAction.perform(admin.identity, {
    boardId,
  });
  const pdf = await plainPdf(['First page.', 'Second page.']);
  await admin.files.put(uploadId, new Blob([pdf]));
  const input = {
    uploadId,
    title: 'Budget',
    accessCommitteeIds: [],
    visibleToLeaders: false,
  };
  return {
    pdf,
    uploadId,
    publish: () => publishUploadAction.perform(admin.identity, input, uploadId),
  };
}

describe('the functions stop', () => {
  /** Stops the steps before their first commit, then before their second, and so on until they finish. */
  async function stoppingAtEachCommit(steps, afterEachStop) {
    const { flushInto } = Work.prototype;
    const stopped = new Error('Stopped');
    for (let stops = 0; ; stops++) {
      let commits = 0;
      const spy = jest
        .spyOn(Work.prototype, 'flushInto')
        .mockImplementation(function (transaction) {
          if (commits++ >= stops) throw stopped;
          flushInto.call(this, transaction);
        });
      const [outcome] = await Promise.allSettled([steps()]);
      spy.mockRestore();
      if (outcome.status === 'fulfilled') return stops;
      expect(outcome.reason).toBe(stopped);
      await afterEachStop();
    }
  }

  test('during an extraction and a publish: nobody sees half a paper, and it arrives once', async () => {
    const board = await newBoard();
    const { uploadId, publish } = await sentFile(board);
    const stops = await stoppingAtEachCommit(publish, async () => {
      for (const name of ['documents', 'versions', 'notifications', 'auditLog'])
        expect(await onBoard(name, board)).toEqual([]);
    });

    expect(stops).toBeGreaterThan(1);
    expect(await onBoard('versions', board)).toMatchObject([{ version: 1 }]);
    expect(await noticesOf(board.member)).toHaveLength(1);
    expect(
      await database.list('textExtract', { parentId: uploadId }),
    ).toMatchObject([{ text: 'First page.\fSecond page.' }]);
  });

  test('during a deletion: it is done only at the end, and told once', async () => {
    const board = await newBoard();
    const { admin, member } = board;
    // An account that is already closed keeps the trigger from starting the same job.
    await change('accounts', member.id, {
      hidden: true,
      signInsValidFrom: Number.MAX_SAFE_INTEGER,
    });
    await requestDeletion(member);
    const stops = await stoppingAtEachCommit(
      () => eraseAccountJob.handle(member.id, newId()),
      () => expect(expectErased(member)).rejects.toThrow(),
    );

    expect(stops).toBeGreaterThan(2);
    await expectErased(member);
    await expect(auth().getUser(member.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
    expect(await noticesOf(admin)).toHaveLength(1);
    expect(await onBoard('auditLog', board)).toHaveLength(1);
  });

  test('during a job: it is taken up when its lease ends', async () => {
    const leaseEnds = Date.now() + MINUTE;
    const { id, to } = await mailLeftByADeadFunction(leaseEnds);
    await runJobs([mailJob], [id], Date.now());
    expect(await mailTo(to)).toHaveLength(0);
    await runJobs([mailJob], [id], leaseEnds);
    expect(await mailTo(to)).toHaveLength(1);
  });
});

test('the file host stops half way through handing a file over for extraction, which is not taken for a damaged PDF', async () => {
  const { pdf, publish } = await sentFile(await newBoard());
  const host = createServer((_request, response) =>
    response
      .writeHead(200, { 'Content-Length': pdf.length })
      .write(pdf.subarray(0, pdf.length / 2), () => response.destroy()),
  );
  await once(host.listen(0, HOST), 'listening');
  process.env.FILE_HOST_URL = urlAt(host.address().port);
  await expect(publish().finally(() => host.close())).rejects.toThrow(
    'The file server did not answer. Nothing is lost; try again.',
  );
  process.env.FILE_HOST_URL = settings.FILE_HOST_URL;
  expect(await publish()).toMatchObject({ version: 1 });
});

describe('the mail server stops', () => {
  test('before it confirms a mail, which is sent again under the same message id', async () => {
    let unconfirmed;
    const server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      async onData(stream) {
        unconfirmed = await simpleParser(stream);
        server.close();
      },
    });
    await once(server.listen(0, HOST), 'listening');
    const { id, to } = await mailLeftByADeadFunction();
    process.env.SMTP_URL = `smtp://${HOST}:${server.server.address().port}`;
    await runJobs([mailJob], [id], Date.now());
    process.env.SMTP_URL = settings.SMTP_URL;
    await runJobs([mailJob], [id], Date.now() + MINUTE);
    expect(await mailTo(to)).toMatchObject([
      { messageId: unconfirmed.messageId },
    ]);
  });

  test('during a publish and a deletion, which succeed and are each mailed once', async () => {
    const board = await newBoard();
    await whileDown('mail', async () => {
      const meeting = await scheduleMeeting(board, {
        startAt: Date.now() + 3 * DAY,
      });
      await publishPaper(board, {
        title: 'Late figures',
        meetingId: meeting.id,
      });
      await requestDeletion(board.auditor);
      await eventually(() => expectErased(board.auditor));
    });
    const toMember = await allMailTo(board.member);
    expect([toMember.length, new Set(toMember).size]).toEqual([2, 2]);
    expect(
      (await allMailTo(board.admin)).filter(subject =>
        /data deleted/.test(subject),
      ),
    ).toHaveLength(1);
  });
});

describe('a trigger that runs again', () => {
  const twiceAtOnce = (trigger, event) =>
    Promise.all([trigger.run(event), trigger.run(event)]);

  async function changesNothing(board, trigger, event) {
    for (const { id } of await onBoard('notifications', board))
      await change('notifications', id, { read: true });
    const state = () =>
      Promise.all(
        ['auditLog', 'directory', 'memberships', 'notifications'].map(name =>
          onBoard(name, board),
        ),
      );
    const before = await state();
    await trigger.run(event);
    expect(await state()).toEqual(before);
  }

  const REPEATS = {
    async startJobs(trigger) {
      const { id, to } = await mailLeftByADeadFunction();
      await twiceAtOnce(trigger, {
        data: { ref: { delete: jest.fn() }, get: () => [id] },
      });
      expect(await mailTo(to)).toHaveLength(1);
    },

    async sweep(trigger) {
      const board = await newBoard();
      const item = await newActionItem(board, { dueDate: daysFromToday(1) });
      const meeting = await scheduleMeeting(board);
      await passDeadline(await openResolution(board));
      await change('actionItems', item.id, { remindAt: 1 });
      await ageMeeting(meeting, { remindAt: 1 });
      await trigger.run({});
      expect(await onBoard('resolutions', board)).toMatchObject([
        { number: 1 },
      ]);
      expect(await onBoard('meetings', board)).toMatchObject([
        { remindAt: null },
      ]);
      await changesNothing(board, trigger, {});
    },

    async profileChanged(trigger) {
      const board = await newBoard();
      const event = { params: { userId: board.member.id } };
      await change('users', board.member.id, { fullName: 'Max Renamed' });
      await eventually(async () =>
        expect(await onBoard('directory', board)).toContainEqual(
          expect.objectContaining({ fullName: 'Max Renamed' }),
        ),
      );
      await changesNothing(board, trigger, event);
    },

    async deletionRequested(trigger) {
      const board = await newBoard();
      await requestDeletion(board.member);
      await eventually(() => expectErased(board.member));
      const enqueue = jest.spyOn(eraseAccountJob, 'enqueue');
      await changesNothing(board, trigger, {
        params: { userId: board.member.id },
      });
      expect(enqueue).not.toHaveBeenCalled();
      await expectErased(board.member);
    },

    async commentWritten(trigger) {
      const board = await newBoard();
      const thread = {
        subjectType: 'resolution',
        subjectId: await openResolution(board),
      };
      const { id } = await addComment(
        board,
        board.auditor,
        thread,
        mentionOf(board.member.id),
      );
      await eventually(async () =>
        expect(
          (await onBoard('notifications', board)).filter(
            ({ topic }) => topic === 'discussion',
          ),
        ).toHaveLength(2),
      );
      await changesNothing(board, trigger, { params: { commentId: id } });
    },
  };

  test.each(
    Object.entries(functions).filter(
      ([, { __endpoint }]) =>
        __endpoint.eventTrigger ?? __endpoint.scheduleTrigger,
    ),
  )('%s doubles nothing', (name, trigger) => REPEATS[name](trigger));
});
