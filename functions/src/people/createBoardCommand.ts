import { parseArgs } from 'node:util';
import { z } from 'zod';
import { emailAddress, requiredText, TEXT_LIMITS } from '@domain/fields';
import { readSettings } from '@domain/settings';
import { t } from '@domain/text';
import { timeZoneNames } from '@domain/time';
import { createFirstBoard } from './firstBoard';

const text = { type: 'string' } as const;
const FLAGS = {
  board: text,
  company: text,
  'time-zone': text,
  admin: text,
  help: { type: 'boolean', short: 'h' },
} as const;

const answers = z.object({
  board: requiredText(TEXT_LIMITS.name),
  company: requiredText(TEXT_LIMITS.name),
  'time-zone': requiredText(TEXT_LIMITS.name)
    .transform(typed =>
      timeZoneNames().find(zone => zone.toLowerCase() === typed.toLowerCase()),
    )
    .pipe(z.string(t('people.command.timeZone'))),
  admin: emailAddress,
});

async function main(): Promise<string> {
  const { values } = parseArgs({ options: FLAGS });
  if (values.help) return t('people.command.usage');
  const { data, error } = answers.safeParse(values);
  if (error) {
    const problems = error.issues.map(
      ({ path, message }) => `--${String(path[0])}: ${message}`,
    );
    throw new Error(
      [...new Set(problems), '', t('people.command.usage')].join('\n'),
    );
  }
  const { GCLOUD_PROJECT: project } = readSettings(
    z.object({ GCLOUD_PROJECT: z.string().min(1) }),
    process.env,
  );
  const outcome = await createFirstBoard(
    {
      name: data.board,
      companyName: data.company,
      timeZone: data['time-zone'],
    },
    data.admin,
  );
  return t(`people.command.${outcome}`, { ...data, project });
}

main().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
