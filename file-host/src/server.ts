import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import express, {
  type ErrorRequestHandler,
  type Express,
  type Request,
} from 'express';
import { FileStoreError } from '@domain/FileStoreError';
import { HOUR } from '@domain/time';
import { permissionsOf, type Permissions } from './permissions';
import type { HostSettings } from './settings';
import { Shelf } from './Shelf';

/** A large book on a hotel's connection outlasts Node's five minutes. */
const LONGEST_UPLOAD = 2 * HOUR;

const HEADERS = {
  // Callers prove themselves with a header and never a cookie, so any origin is safe.
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, PUT, DELETE',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type, Range',
  'Cache-Control': 'no-store',
  'X-Content-Type-Options': 'nosniff',
};

const reportFailure: ErrorRequestHandler = (
  error,
  _request,
  response,
  next,
) => {
  if (response.headersSent) return next(error);
  const status: number = error.status ?? 503;
  if (status >= 500) console.error(error);
  response
    .status(status)
    .json({ message: FileStoreError.fromStatus(status).message });
};

/** An upload that was cancelled on its way would leave a stray file. A token that only expired is no reason to refuse. */
async function* bodyIfStillWanted(
  request: Request,
  askLeave: () => Promise<unknown>,
): AsyncGenerator<Buffer> {
  // The request must outlive a failed write, or the refusal could not be sent.
  yield* request.iterator({ destroyOnReturn: false });
  await askLeave().catch(error => {
    if (error instanceof FileStoreError && error.reason === 'refused')
      throw error;
  });
}

function routes(shelf: Shelf, settings: HostSettings): Express {
  const allowed = (request: Request): Permissions =>
    permissionsOf(request.headers.authorization, settings);
  const app = express().disable('x-powered-by');

  app.use((_request, response, next) => {
    response.set(HEADERS);
    next();
  });
  app.get('/health', (_request, response) => response.sendStatus(204));
  app.get('/files', async (request, response) => {
    allowed(request).manage();
    response.json(await shelf.list(String(request.query.prefix ?? '')));
  });
  app.get('/files/:key', async (request, response) => {
    const key = await allowed(request).download(request.params.key);
    response.sendFile(shelf.pathOf(key), {
      dotfiles: 'allow',
      cacheControl: false,
    });
  });
  app.put('/files/:key', async (request, response) => {
    const { key } = request.params;
    const askLeave = (): Promise<number> => allowed(request).upload(key);
    const maxBytes = await askLeave();
    if (Number(request.headers['content-length']) > maxBytes)
      throw new FileStoreError('tooLarge');
    await shelf
      .put(key, bodyIfStillWanted(request, askLeave), maxBytes)
      .finally(() => request.resume());
    response.sendStatus(204);
  });
  app.delete('/files/:key', async (request, response) => {
    allowed(request).manage();
    await shelf.remove(request.params.key);
    response.sendStatus(204);
  });
  return app.use(reportFailure);
}

export async function startFileHost(settings: HostSettings): Promise<Server> {
  const shelf = new Shelf(settings.FILE_HOST_DIRECTORY);
  await shelf.open();
  const tidy = (): Promise<void> =>
    shelf.dropPartsBefore(Date.now() - LONGEST_UPLOAD).catch(console.error);
  await tidy();
  setInterval(tidy, HOUR).unref();
  const server = createServer(
    { requestTimeout: LONGEST_UPLOAD },
    routes(shelf, settings),
  );
  await once(
    server.listen(settings.FILE_HOST_PORT, settings.FILE_HOST_BIND),
    'listening',
  );
  return server;
}
