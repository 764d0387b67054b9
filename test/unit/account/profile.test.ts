import fc from 'fast-check';
import { choicesOf, settingsOf } from '@domain/account/choices';
import { isUsablePhoto } from '@domain/account/photo';
import { profileEdit } from '@domain/account/profile';
import { TOPICS } from '@domain/account/records';
import { jpegHeader, PORTRAIT } from '../../support/pictures';

const withPhone = phone =>
  profileEdit.safeParse({
    fullName: ' Ann   Lee ',
    phone,
    contactVisible: true,
  });

test.each([
  [' +44 (0)20 7946 0142 ', '+44 (0)20 7946 0142'],
  ['(212) 555.0164 ext. 12', '(212) 555.0164 ext. 12'],
  ['\u202a+1\u00a0212\u2011555\u20110164\u202c', '+1 212-555-0164'],
  ['  ', null],
])('the phone number %j is stored as %j', (typed, phone) => {
  expect(withPhone(typed).data).toEqual({
    fullName: 'Ann Lee',
    phone,
    contactVisible: true,
  });
});

test.each(['ask my office', '123', '+44 20 7946 0142; rm'])(
  '%j is not a phone number',
  typed => {
    expect(withPhone(typed).error.issues[0].message).toMatch(
      /Enter a phone number/,
    );
  },
);

test.each([
  ['a PNG', true, PORTRAIT],
  ['a JPEG', true, jpegHeader(512, 384)],
  ['a huge JPEG', false, jpegHeader(30_000, 30_000)],
  ['a cut JPEG', false, jpegHeader(512, 384).subarray(0, 12)],
  ['a PDF', false, Buffer.from('%PDF-1.7 and all the rest of it')],
  ['an empty file', false, Buffer.alloc(0)],
])('%s is a usable photo: %j', (_name, usable, bytes) => {
  expect(isUsablePhoto(bytes)).toBe(usable);
});

test('notification choices are stored and shown alike', () => {
  const topics = fc.subarray([...TOPICS]);
  fc.assert(
    fc.property(topics, topics, (mutedMail, mutedAlerts) => {
      const settings = { id: 'ann', mutedMail, mutedAlerts };
      expect(settingsOf('ann', choicesOf(settings))).toEqual(settings);
    }),
    { seed: 3 },
  );
});
