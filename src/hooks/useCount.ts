import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { CollectionName } from '@domain/collections';
import type { ListSource } from '@typings/source';
import { useDeviceValue } from './useDeviceValue';
import { useServices } from './useServices';
import { useOnline } from './useSession';

/**
 * A list's length without reading it; null until first counted. A count cannot be listened
 * to, so it is taken again when the screen comes to the front and when `revision` changes.
 */
export function useCount<Name extends CollectionName>(
  source: ListSource<Name> & { savedAs: string },
  revision?: string,
): number | null {
  const { records } = useServices();
  const [count, setCount] = useDeviceValue<number>(
    `counts/${source.collection}/${source.savedAs}`,
  );
  const focused = useIsFocused();
  const online = useOnline();
  const signature = JSON.stringify(source);

  useEffect(() => {
    if (!focused || !online) return;
    let wanted = true;
    records.count(JSON.parse(signature)).then(
      counted => wanted && setCount(counted),
      // The last count stays; the list beside it reports the failure.
      () => undefined,
    );
    return () => {
      wanted = false;
    };
  }, [focused, online, records, revision, setCount, signature]);

  return count;
}
