import { replaceEqualDeep } from '@tanstack/react-query';
import type { Source } from '@typings/source';
import type { SourceData } from './overlay';
import type { Services } from './services';

/**
 * A screen that crashes on a saved record never starts the listener that would replace it.
 * This fetches again all that screens have asked for, and tells whether any of it changed.
 * It removes nothing, since the device may be offline and the crash unrelated.
 */
export async function refreshShownRecords({
  memory,
  records,
  saved,
}: Services): Promise<boolean> {
  async function refresh(key: string): Promise<boolean> {
    const copy = memory.read<{ source?: Source; data: SourceData }>(key);
    const source = copy?.source;
    if (!source) return false;
    const data = await ('id' in source
      ? records.fetchOne(source)
      : records.fetchList(source as never));
    const isSame = replaceEqualDeep(copy.data, data) === copy.data;
    // The person may have signed out or lost the board meanwhile.
    if (isSame || !memory.read(key)) return false;
    saved.write(key, source, data);
    return true;
  }

  const changes = await Promise.all(
    saved.queryClient
      .getQueryCache()
      .getAll()
      .map(({ queryKey }) => refresh(String(queryKey[0])).catch(() => false)),
  );
  return changes.includes(true);
}
