import {
  NOBODY,
  read,
  set,
  SIGNED_IN,
  whoMayDoWhat,
} from '../support/rulesTable';

whoMayDoWhat('meta', { 'meta/format': { version: 1 } }, [
  ['read the format', [...SIGNED_IN, 'lostPhone'], read('meta/format')],
  ['change the format', NOBODY, set('meta/format', { version: 2 })],
]);
