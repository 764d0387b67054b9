import { mailJob } from '../../functions/src/core/mail';
import { newId } from '@domain/ids';
import { mailTo } from '../support/inbox';
import { eventually, tickSweep, whileDown } from '../support/stack';
import { database, transact } from '../support/world';

test('a mail recorded while the server is down arrives once when it is back', async () => {
  const userId = newId();
  const to = `${userId}@example.test`;
  const jobs = () =>
    database.list('jobs', { where: [['userIds', 'array-contains', userId]] });

  await whileDown('mail', async () => {
    await transact(work =>
      mailJob.enqueue(
        work,
        {
          to,
          subject: 'Papers\r\nBcc: spy@example.test',
          text: '<b>Ready</b>',
        },
        [userId],
      ),
    );
    await eventually(async () => expect((await jobs())[0].attempts).toBe(1));
  });
  await eventually(async () => {
    await tickSweep();
    expect(await jobs()).toEqual([]);
  });

  const mails = await mailTo(to);
  expect(mails).toMatchObject([
    {
      subject: 'Papers Bcc: spy@example.test',
      text: '<b>Ready</b>\n',
      html: false,
    },
  ]);
  expect(mails[0].bcc).toBeUndefined();
});
