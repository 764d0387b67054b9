import type { Live } from '@typings/live';

export function mapLive<From, To>(
  live: Live<From>,
  change: (data: From) => To,
): Live<To> {
  return live.status === 'ready' ? { ...live, data: change(live.data) } : live;
}

type DataOfEach<Parts> = {
  [Name in keyof Parts]: Extract<Parts[Name], { status: 'ready' }> extends {
    data: infer Data;
  }
    ? Data
    : never;
};

/** Ready once every part is; a failure outranks being offline, which outranks loading. */
export function allLive<Parts extends Record<string, Live<unknown>>>(
  parts: Parts,
): Live<DataOfEach<Parts>> {
  const lives = Object.values(parts);
  const retry = (): void => lives.forEach(live => live.retry());
  const status = (['error', 'offline', 'loading'] as const).find(waiting =>
    lives.some(live => live.status === waiting),
  );
  if (status) return { status, data: undefined, retry };
  const data = Object.fromEntries(
    Object.entries(parts).map(([name, live]) => [name, live.data]),
  );
  return { status: 'ready', data: data as DataOfEach<Parts>, retry };
}
