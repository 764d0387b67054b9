// Writes the sample of the present format. Run it once for each format, beside `npm run test:stack`:
//   node --import tsx test/stored/make.ts
import { eventually, whileDown } from '../support/stack';
import { existsSync, writeFileSync } from 'node:fs';
import { PARENT_COLLECTION } from '@domain/collections';
import { MAX_FILE_BYTES } from '@domain/fileKeys';
import { FORMATS } from '@domain/format';
import { newId } from '@domain/ids';
import { newAnnotation } from '@domain/reader/annotations';
import { openPaperFile } from '@services/paperFiles.service';
import { saveText } from '@services/paperText.service';
import { savedKey } from '@services/savedData.service';
import { storeReading } from '../../dev/fixtures/reader';
import { storeTravelPlan } from '../../dev/fixtures/travel';
import { exitWithMessage } from '../../dev/stack/stack';
import { Shelf } from '../../file-host/src/Shelf';
import { fileStore } from '../../functions/src/core/files';
import { auth, firestore } from '../../functions/src/core/firebase';
import { addComment, announce } from '../support/account';
import { headlessApp } from '../support/headlessApp';
import { runQuarter } from '../support/quarter';
import { database, newBoard, transact } from '../support/world';

const folder = `test/stored/format-${Math.max(...Object.values(FORMATS))}`;
const LOGS = ['auditLog', 'notifications', 'receipts'];
const KEPT_OF_A_LOG = 3;

function save(name: string, entries: [string, unknown][]) {
  const lines = entries.map(
    ([key, value]) => `"${key}": ${JSON.stringify(value)}`,
  );
  writeFileSync(`${folder}/${name}.json`, `{\n${lines.join(',\n')}\n}\n`);
}

async function recordsSince(start: number) {
  const roots = (await firestore().listCollections()).map(({ id }) => id);
  const records = [];
  for (const name of [...roots, ...Object.keys(PARENT_COLLECTION)]) {
    const { docs } = await firestore().collectionGroup(name).get();
    records.push(
      ...docs
        .filter(
          ({ createTime }) => name === 'meta' || createTime.toMillis() >= start,
        )
        // Newest first, since a waiting mail needs its notice.
        .sort((a, b) => b.createTime.toMillis() - a.createTime.toMillis())
        .slice(0, LOGS.includes(name) ? KEPT_OF_A_LOG : undefined)
        .map(record => [record.ref.path, record.data()]),
    );
  }
  return records;
}

async function saveFiles(versions) {
  const shelf = new Shelf(`${folder}/file-host`);
  await shelf.open();
  for (const { id } of versions)
    await shelf.put(id, (await fileStore().get(id)).stream(), MAX_FILE_BYTES);
}

/** A director who has opened a paper, sent one note, and written another offline. */
async function saveDevice({ boardId, member }, version) {
  const app = await headlessApp(member);
  const note = text =>
    app.outbox.put('annotations', {
      ...newAnnotation(
        version,
        member.id,
        1,
        { kind: 'note', x: 0.5, y: 0.25 },
        { id: newId() },
      ),
      text,
    });
  for (const [collection, id] of [
    ['documents', version.documentId],
    ['versions', version.id],
  ]) {
    const source = { boardId, collection, id };
    app.live.watch(source, () => undefined);
    await eventually(() => app.saved.read(savedKey(member.id, source)).id);
  }
  await openPaperFile(app, version);
  await saveText(app, version);
  await note('Sent at once');
  await app.outbox.send();
  app.setOnline(false);
  await note('Written offline');
  writeFileSync(
    `${folder}/device.json`,
    `${JSON.stringify(app.disk, null, 1)}\n`,
  );
}

async function main() {
  if (existsSync(folder))
    throw new Error(
      `${folder} exists. A sample stands for data in use, so it is never made again.`,
    );
  const start = Date.now();
  const board = await newBoard();
  const { boardId, admin, member, auditor } = board;
  await runQuarter(board, (person, action, input) =>
    action.perform(person?.identity ?? null, input),
  );

  const onBoard = { where: [['boardId', '==', boardId]] };
  const versions = await database.list('versions', onBoard);
  const budget = versions.find(({ version }) => version === 2);
  const meetings = await database.list('meetings', onBoard);
  await storeTravelPlan(
    meetings.find(({ status }) => status === 'completed'),
    member.id,
  );
  await transact(work => storeReading(work, member.id, budget, 1, work.now));
  await addComment(
    board,
    auditor,
    { subjectType: 'document', subjectId: budget.documentId },
    'Why six?',
  );
  await saveFiles(versions);
  await saveDevice(board, budget);

  const { users } = await auth().getUsers(
    [admin, member].map(({ id }) => ({ uid: id })),
  );
  save(
    'auth',
    users.map(({ uid, email, customClaims }) => [uid, { email, customClaims }]),
  );
  // So that the sample holds mail that is still to be sent.
  await whileDown('mail', async () => {
    await announce(board, { title: 'Dinner' });
    save('database', await recordsSince(start));
  });
  process.exit();
}

main().catch(exitWithMessage);
