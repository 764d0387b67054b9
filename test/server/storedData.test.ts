import { eventually } from '../support/stack';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { exportRegister } from '@domain/decisions/contracts';
import { newId } from '@domain/ids';
import { readSurveyResults } from '@domain/surveys/contracts';
import { MINUTE } from '@domain/time';
import { openPaperFile } from '@services/paperFiles.service';
import { loadTexts } from '@services/paperText.service';
import { savedKey } from '@services/savedData.service';
import { urlAt } from '../../dev/addresses';
import { storedPages } from '../../dev/fixtures/reader';
import { createBlobFileStore } from '../../file-host/clients/blobFileStore';
import { startFileHost } from '../../file-host/src/server';
import { settingsSchema } from '../../file-host/src/settings';
import { jobKinds } from '../../functions/src/areas';
import { auth, firestore } from '../../functions/src/core/firebase';
import { runJobs } from '../../functions/src/core/jobs';
import { eraseAll } from '../../functions/src/core/Work';
import logins from '../stored/format-1/auth.json';
import records from '../stored/format-1/database.json';
import device from '../stored/format-1/device.json';
import { announce } from '../support/account';
import { publishPaper } from '../support/documents';
import { contentOf, headlessApp } from '../support/headlessApp';
import { waitForMail } from '../support/inbox';
import { textOfPdf } from '../support/minutes';
import { callWith, database, signInToken } from '../support/world';

const BUDGET = 'Spending rises by six per cent.';
const stored = collection =>
  Object.entries(records)
    .filter(([path]) => path.split('/').at(-2) === collection)
    .map(([path, fields]) => ({ ...fields, id: path.split('/').at(-1) }));
const version = stored('versions').find(one => one.version === 2);
const { boardId } = version;
const [admin, member] = ['admin', 'member'].map(role => {
  const { userId } = stored('memberships').find(
    one => one.role === role && logins[one.userId],
  );
  return {
    ...logins[userId],
    id: userId,
    password: newId(),
    identity: { userId, authTime: 1 },
  };
});
const openDevice = () =>
  headlessApp(member, {
    disk: JSON.parse(JSON.stringify(device)),
    online: false,
  });

let directory;
const startHost = () =>
  startFileHost(
    settingsSchema.parse({
      ...process.env,
      FILE_HOST_DIRECTORY: directory,
      FILE_HOST_PORT: 0,
    }),
  );

beforeAll(async () => {
  const batch = firestore().batch();
  for (const [path, fields] of Object.entries(records))
    batch.set(firestore().doc(path), fields);
  await batch.commit();
  await auth().deleteUsers(Object.keys(logins));
  for (const { id, email, password, customClaims } of [admin, member]) {
    await auth().createUser({ uid: id, email, password });
    await auth().setCustomUserClaims(id, customClaims);
  }
  directory = await fs.mkdtemp(`${tmpdir()}/gavelbook-`);
  await fs.cp('test/stored/format-1/file-host', directory, { recursive: true });
});
afterAll(() => fs.rm(directory, { recursive: true }));

describe('format 1', () => {
  test('the database gives its text, register and survey, sends its waiting mail, and takes a new version', async () => {
    const token = await signInToken(admin.email, admin.password);
    const [page] = await storedPages(version);
    expect([page.text, page.boxes.length]).toEqual([BUDGET, 6 * 4]);
    expect(
      (await callWith(token, exportRegister, { boardId, format: 'csv' })).text,
    ).toMatch(/Approve the budget.*Carried/);
    const results = await callWith(token, readSurveyResults, {
      surveyId: stored('surveys')[0].id,
      lookNow: false,
    });
    expect(JSON.stringify(results)).toContain('Time for strategy.');
    const { paper } = await publishPaper(
      { boardId, admin },
      { title: records[`documents/${version.documentId}`].title },
    );
    expect(paper).toMatchObject({ id: version.documentId, currentVersion: 3 });

    const jobs = stored('jobs');
    await runJobs(
      jobKinds,
      jobs.map(({ id }) => id),
      Math.max(...jobs.map(({ dueAt }) => dueAt)),
    );
    const mails = await waitForMail(member.email);
    expect(mails.map(({ subject }) => subject).join()).toContain('Dinner');
  });

  test('the file host serves its directory to a member', async () => {
    const host = await startHost();
    const files = createBlobFileStore({
      url: urlAt(host.address().port),
      credential: () => signInToken(member.email, member.password),
    });
    const pdf = await files.get(version.id).finally(() => host.close());
    expect(await textOfPdf(pdf)).toBe(BUDGET);
  });

  test('a device opens its paper offline, and then sends its note', async () => {
    const app = await openDevice();
    const saved = app.saved.read(
      savedKey(member.id, { boardId, collection: 'versions', id: version.id }),
    );
    expect(saved).toEqual(version);
    expect(await loadTexts(app, saved)).toEqual([BUDGET]);
    expect(
      await textOfPdf(new Blob([contentOf(await openPaperFile(app, saved))])),
    ).toBe(BUDGET);

    app.setOnline(true);
    await app.outbox.send();
    expect(app.outbox.entries()).toEqual([]);
    const notes = await database.list('annotations', {
      where: [['userId', '==', member.id]],
    });
    expect(notes.map(({ text }) => text).sort()).toEqual([
      'Sent at once',
      'Written offline',
    ]);
    await app.close();
  });
});

describe('a newer format', () => {
  test('stops the file host before it touches the directory', async () => {
    await fs.rm(`${directory}/incoming`, { recursive: true, force: true });
    await fs.writeFile(`${directory}/format`, '2');
    await expect(startHost()).rejects.toThrow(
      /is in format 2, and this file host reads format 1/,
    );
    expect(await fs.readdir(directory)).toEqual(['files', 'format']);
  });

  test('stops the functions from writing, and the app from sending or purging', async () => {
    const stamp = firestore().doc('meta/format');
    const ofBoard = { where: [['boardId', '==', boardId]] };
    await stamp.set({ version: 2 });
    try {
      const app = await openDevice();
      await eventually(() =>
        expect(app.store.getState().device.outdated).toBe(true),
      );
      app.setOnline(true);
      await app.outbox.send();
      expect(app.disk).toMatchObject({
        outbox: device.outbox,
        downloads: device.downloads,
      });
      await app.close();

      jest.spyOn(Date, 'now').mockReturnValue(Date.now() + MINUTE);
      const refusal = /is in format 2, and the server reads format 1/;
      await expect(announce({ boardId, admin })).rejects.toThrow(refusal);
      await expect(eraseAll('meetings', ofBoard)).rejects.toThrow(refusal);
      expect(await database.list('meetings', ofBoard)).toHaveLength(
        stored('meetings').length,
      );
    } finally {
      jest.restoreAllMocks();
      await stamp.set({ version: 1 });
    }
  });
});
