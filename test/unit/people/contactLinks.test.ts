import { callLink, mailLink } from '@domain/people/contactLinks';

test.each([
  ['+44 (0)20 7946 0142', 'tel:+442079460142'],
  ['(212) 555-0164 ext. 12', 'tel:2125550164,12'],
])('%s is dialled as %s', (phone, link) => expect(callLink(phone)).toBe(link));

test('an address cannot add headers to a mail', () => {
  expect(mailLink('a?bcc=b@example.test')).toBe(
    'mailto:a%3Fbcc%3Db@example.test',
  );
});
