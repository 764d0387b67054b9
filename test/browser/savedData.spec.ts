import { DAY } from '@domain/time';
import { createDeviceMemory } from '@services/deviceMemory.service';
import {
  expect,
  goOffline,
  goOnline,
  shown,
  signIn,
  test,
} from '../support/browser';
import { ageMeeting } from '../support/meetings';
import {
  addNote,
  boardWithPaper,
  expectPage,
  openInBook,
} from '../support/reader';
import { database } from '../support/world';

const savedOn = page => page.evaluate(() => ({ ...localStorage }));
const downloadsOn = page =>
  page.evaluate(async () =>
    (await (await caches.open('downloads')).keys()).map(({ url }) => url),
  );

/** Changes what is saved while the app is closed. */
async function restartWith(page, values: Record<string, string>) {
  await page.route('/closed', route =>
    route.fulfill({ contentType: 'text/html', body: '' }),
  );
  await page.goto('/closed');
  await page.evaluate(changed => Object.assign(localStorage, changed), values);
  const saved = await savedOn(page);
  await page.goto('/');
  return saved;
}

test('a week offline, with an expired token, loses nothing; nor does a password reset elsewhere', async ({
  device,
}) => {
  const { member, meeting } = await boardWithPaper();
  await ageMeeting(meeting, {
    startAt: meeting.startAt + 7 * DAY,
    endAt: meeting.endAt + 7 * DAY,
  });
  const notesOnServer = async () =>
    (
      await database.list('annotations', {
        where: [['userId', '==', member.id]],
      })
    ).length;
  const page = await device(member);
  await openInBook(page);
  await goOffline(page);
  await addNote(page, 'Ask about the pension deficit');
  const downloads = await downloadsOn(page);

  await page.clock.setSystemTime(Date.now() + 7 * DAY);
  await page.reload();
  await openInBook(page);
  await Promise.all([page.waitForResponse(/securetoken/), goOnline(page)]);
  await expect.poll(notesOnServer).toBe(1);
  expect(await downloadsOn(page)).toEqual(expect.arrayContaining(downloads));

  await goOffline(page);
  await page.getByRole('button', { name: 'Next page' }).click();
  await expectPage(page, /^Page 2/);
  await addNote(page, 'And the covenant');
  await page.goto('about:blank');
  await goOnline(page);
  // How Firebase refuses a sign-in that a password reset has revoked.
  await page.route(/securetoken|accounts:lookup/, route =>
    route.fulfill({
      status: 400,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { error: { message: 'TOKEN_EXPIRED' } },
    }),
  );
  await page.goto('/');
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  await page.unrouteAll();
  await signIn(page, member);
  await expect.poll(notesOnServer).toBe(2);
});

// The plain page, since `device` fails a test at the crash that this one causes.
test('the app recovers by itself from damaged saved data, and leaves a newer format alone', async ({
  page,
}) => {
  const { member } = await boardWithPaper();
  const nextMeeting = page.getByTestId('next-meeting');
  await page.goto('/');
  await signIn(page, member);
  await expect(nextMeeting).toContainText('Board meeting');
  const whole = await savedOn(page);
  const ours = Object.keys(whole).filter(key => !key.startsWith('firebase'));

  for (const damage of [
    text => text.slice(0, -9),
    () => '{"status":"signedIn","memberships":[null],"data":[7]}',
  ]) {
    await restartWith(
      page,
      Object.fromEntries(ours.map(key => [key, damage(whole[key])])),
    );
    await expect(nextMeeting).toContainText('Board meeting');
  }

  // Saved intact, as a record would be that the server once sent wrong.
  const misshapen = { ...whole };
  const memory = createDeviceMemory({
    getString: key => misshapen[key],
    set: (key, text) => (misshapen[key] = text),
  });
  for (const key of ours.filter(name => name.includes('/records/meetings/'))) {
    const { source, data } = memory.read(key);
    if (Array.isArray(data))
      memory.write(key, {
        source,
        data: data.map(one => ({ ...one, title: { wrong: 1 } })),
      });
  }
  await Promise.all([
    page.waitForEvent('console', message =>
      message.text().startsWith('[render]'),
    ),
    restartWith(page, misshapen),
  ]);
  await expect(nextMeeting).toContainText('Board meeting');

  const newer = await restartWith(page, { format: '2', session: 'unreadable' });
  await expect(shown(page, 'Update Gavelbook')).toBeVisible();
  expect(await savedOn(page)).toEqual(newer);
});
