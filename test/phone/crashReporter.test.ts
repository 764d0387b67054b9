import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from '@native/crashReporter';
import { unreachable } from '@services/failures';

test('Sentry receives unhandled errors and failed syncs, without anything that a person wrote', async () => {
  const received = [];
  const receiver = createServer(async (request, response) => {
    received.push(await text(request));
    response.end('{}');
  }).listen(0, '127.0.0.1');
  await once(receiver, 'listening');
  const secret = ['the chair', 'must go'].join(' ');
  let onUnhandled = jest.fn();
  global.ErrorUtils = {
    getGlobalHandler: () => onUnhandled,
    setGlobalHandler: handler => (onUnhandled = handler),
  };

  const reporter = createCrashReporter(
    `http://key@127.0.0.1:${receiver.address().port}/1`,
  );
  Sentry.addBreadcrumb({ message: secret });
  Sentry.setExtra('answers', { q1: secret });
  reporter.capture(
    unreachable(
      Object.assign(new Error(`Invalid note: ${secret}`), {
        code: 'deadline-exceeded',
      }),
    ),
    'sync',
  );
  reporter.capture({ answers: [secret], code: '482913' }, 'unexpected');
  await onUnhandled(new SyntaxError(`Unexpected token in "${secret}"`), false);
  await Sentry.flush();
  await Sentry.close();
  receiver.close();

  const events = received
    .map(envelope => JSON.parse(envelope.split('\n')[2]))
    .filter(event => event.exception);
  const bySource = Object.fromEntries(
    events.map(event => [event.tags.source, event.exception.values.at(-1)]),
  );
  expect(Object.keys(bySource).sort()).toEqual([
    'sync',
    'unexpected',
    'unhandled',
  ]);
  expect(bySource.sync.value).toBe('unavailable, deadline-exceeded');
  expect(bySource.unhandled.type).toBe('SyntaxError');
  expect(bySource.unhandled.stacktrace.frames.length).toBeGreaterThan(0);
  expect(received.join()).not.toMatch(/must go|"482913"/);
});
