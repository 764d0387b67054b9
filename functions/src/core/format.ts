import { FORMAT_RECORD, FORMATS } from '@domain/format';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { MINUTE } from '@domain/time';
import { firestore } from './firebase';
import { database, reference } from './Reader';

const TRUSTED_FOR = MINUTE;
let trustedUntil = 0;

function stampNewDatabase(): Promise<number> {
  const stamp = reference('meta', FORMAT_RECORD);
  return firestore().runTransaction(async transaction => {
    const version = (await transaction.get(stamp)).get('version');
    if (!version) transaction.set(stamp, { version: FORMATS.database });
    return version ?? FORMATS.database;
  });
}

/** Every write waits for this, so that older functions never change newer data. */
export async function requireKnownFormat(): Promise<void> {
  if (Date.now() < trustedUntil) return;
  const found =
    (await database.get('meta', FORMAT_RECORD))?.version ??
    (await stampNewDatabase());
  if (found > FORMATS.database)
    throw new Refusal(
      t('errors.newerDatabase', { found, known: FORMATS.database }),
    );
  trustedUntil = Date.now() + TRUSTED_FOR;
}
