import { eventually } from './stack';
import { readdir, readFile, stat } from 'node:fs/promises';
import { simpleParser } from 'mailparser';
import { stackFolder } from '../../dev/stack/environment';

const folder = `${stackFolder}/mail`;

/** What the mail server has received for an address, oldest first. */
export async function mailTo(address: string) {
  const found = [];
  for (const name of (await readdir(folder)).filter(file =>
    file.endsWith('.eml'),
  )) {
    const source = await readFile(`${folder}/${name}`, 'utf8');
    if (!source.includes(address)) continue;
    const mail = await simpleParser(source);
    const recipients = [mail.to ?? []].flat().flatMap(({ value }) => value);
    if (recipients.some(to => to.address === address))
      found.push({
        ...mail,
        arrivedAt: (await stat(`${folder}/${name}`)).mtimeMs,
      });
  }
  return found.sort((a, b) => a.arrivedAt - b.arrivedAt);
}

export function waitForMail(address: string, count = 1) {
  return eventually(async () => {
    const mails = await mailTo(address);
    if (mails.length < count)
      throw new Error(`${address} has ${mails.length} of ${count} mails`);
    return mails;
  });
}
