import type { Page, Request } from '@playwright/test';

/** One WebChannel of Firestore's SDK, as far as the emulator has acknowledged it. */
interface Channel {
  url: URL;
  messagesSent: number;
  targetIds: Set<number>;
}

function record(
  channels: Map<string, Channel>,
  request: Request,
  id: string,
): void {
  const form = new URLSearchParams(request.postData() ?? '');
  const targetIds = channels.get(id)?.targetIds ?? new Set();
  for (const [name, json] of form) {
    if (!name.endsWith('__data__')) continue;
    const { addTarget, removeTarget } = JSON.parse(json);
    if (addTarget) targetIds.add(addTarget.targetId);
    else targetIds.delete(removeTarget);
  }
  const url = new URL(request.url());
  url.searchParams.set('SID', id);
  channels.set(id, {
    url,
    targetIds,
    messagesSent: Number(form.get('ofs')) + Number(form.get('count')),
  });
}

function removeTargets({
  url,
  messagesSent,
  targetIds,
}: Channel): Promise<Response> {
  const database = url.searchParams.get('database');
  const body = new URLSearchParams({
    count: `${targetIds.size}`,
    ofs: `${messagesSent}`,
  });
  [...targetIds].forEach((removeTarget, index) =>
    body.set(
      `req${index}___data__`,
      JSON.stringify({ database, removeTarget }),
    ),
  );
  url.searchParams.set('RID', `${Number(url.searchParams.get('RID')) + 1}`);
  return fetch(url, {
    method: 'POST',
    body,
    signal: AbortSignal.timeout(5000),
  });
}

/**
 * The Firestore emulator keeps the listeners of a page that has gone, and runs their queries
 * at every write. This removes them when the page reloads, and when the result is called.
 */
export function followListenChannels(page: Page): () => Promise<void> {
  const channels = new Map<string, Channel>();

  page.on('response', async response => {
    const request = response.request();
    const { pathname, searchParams } = new URL(request.url());
    if (
      !response.ok() ||
      !pathname.endsWith('/Listen/channel') ||
      !request.postData()
    )
      return;
    // The first request learns its channel's id from the reply.
    const id =
      searchParams.get('SID') ??
      /"c","([^"]+)"/.exec(await response.text().catch(() => ''))?.[1];
    if (id) record(channels, request, id);
  });

  async function endAll(): Promise<void> {
    const open = [...channels.values()];
    channels.clear();
    await Promise.allSettled(open.map(removeTargets));
  }

  page.on('framenavigated', frame => frame === page.mainFrame() && endAll());
  return endAll;
}
