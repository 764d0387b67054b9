import fc from 'fast-check';
import { invite } from '@domain/people/contracts';
import { readPastedList } from '@domain/people/pastedList';

const ann = { email: 'ann@example.test', fullName: 'Ann Lee' };
const raj = { email: "raj.o'neil@example.test", fullName: 'Raj O’Neil' };

test.each([
  ['a mail program', `Ann Lee <${ann.email}>, Raj O’Neil <${raj.email}>,`],
  [
    'surnames first',
    `To: Lee, Ann <${ann.email}>; O’Neil, Raj (Finance) <${raj.email}>`,
  ],
  ['quoted names', `"Lee, Ann" <${ann.email}>, 'Raj O’Neil' <${raj.email}>`],
  ['names in brackets', `${ann.email} (Ann Lee), ${raj.email} (Raj O’Neil)`],
  [
    'links',
    `Ann Lee [mailto:${ann.email}]\nRaj O’Neil <${raj.email}<mailto:${raj.email}>>`,
  ],
  [
    'a list in a letter',
    `1. Ann Lee – ${ann.email}\n• Raj O’Neil: ${raj.email}.`,
  ],
  [
    'spreadsheet rows',
    `Ann\tLee\t${ann.email}\tChair\r\n\t\t\r\nRaj\tO’Neil\t${raj.email}\t\r\n`,
  ],
  [
    'addresses first',
    `${ann.email};Ann Lee;Chair\n${raj.email};Raj O’Neil;0161 496 0000`,
  ],
  [
    'a header',
    `\ufeffCompany,Last name,First name,E-mail\n"Alder, Inc",Lee,Ann,${ann.email}\nBirch,O’Neil,Raj,${raj.email}`,
  ],
  [
    'unseen characters',
    `Ann\u00a0Lee <\u202aAnn@Example.TEST\u202c>\n\n  Raj O’Neil <${raj.email}\u200b> `,
  ],
  [
    'a cell of two lines',
    `"Ann\nLee"\t${ann.email}\n"Raj O’Neil"\t"${raj.email}"`,
  ],
])('reads %s', (_source, pasted) => {
  expect(readPastedList(pasted)).toMatchObject({
    people: [ann, raj],
    malformed: [],
    leftOut: [],
  });
});

test('a repeated address is one person, with the name that was given', () => {
  expect(
    readPastedList(` ANN@example.test ,Ann Lee <${ann.email}>`),
  ).toMatchObject({ people: [ann], repeats: 1 });
});

test('text without an address is reported, and is nobody’s name', () => {
  expect(
    readPastedList(
      `raj.example.test, ${ann.email}\nBo Chan\nkim@example.test; Jo Bell; al@example.test`,
    ),
  ).toMatchObject({
    people: [{ fullName: null }, { fullName: null }, { fullName: null }],
    leftOut: ['raj.example.test', 'Bo Chan', 'Jo Bell'],
  });
});

test.each([
  [`${ann.email}, raj@example`, '“raj@example” is not an email address'],
  ['ann@example,test', '“ann@example” is not an email address'],
  [
    'Ann Lee <ann lee@example.test>',
    '“ann lee@example.test” is not an email address',
  ],
  ['Ann Lee', 'There is no email address'],
  [
    Array.from({ length: 201 }, (_, n) => `d${n}@example.test`).join(),
    'at most 200 people',
  ],
])('a list that cannot be sent names the cause (%#)', (people, cause) => {
  const { error } = invite.input.safeParse({
    boardId: 'board',
    people,
    role: 'member',
    title: '',
  });
  expect(error.issues).toMatchObject([
    { path: ['people'], message: expect.stringContaining(cause) },
  ]);
});

test('no mixture of separators and forms loses or invents an address', () => {
  const entry = fc.record({
    email: fc.stringMatching(/^[a-z][a-z0-9._+]{0,8}@[a-z]{1,6}\.test$/),
    form: fc.constantFrom(
      '#',
      '<#>',
      'Zoë Ng <#>',
      '"Ng, Zoë" <#>',
      'Zoë\t#',
      '"#"',
    ),
    separator: fc.constantFrom(',', '; ', '\t', ' ', '\n', '\r\n\r\n'),
  });
  fc.assert(
    fc.property(fc.array(entry), entries => {
      const pasted = entries
        .map(
          ({ email, form, separator }) => form.replace('#', email) + separator,
        )
        .join('');
      expect(readPastedList(pasted).people.map(({ email }) => email)).toEqual([
        ...new Set(entries.map(({ email }) => email)),
      ]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
